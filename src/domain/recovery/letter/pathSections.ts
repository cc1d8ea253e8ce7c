import {
  getSubjectOutcome,
  toProgrammeKey,
  type Situation,
  type Verdict,
  type YearSummary,
} from '@/domain/eligibility';

import { CYCLE_NAMES, findLatestProgrammeYear, writeCitation, type LetterContext } from './context';
import type { LetterFields } from './fields';
import { joinSentences, quoteText, writeCount, writeList, writeProgramme } from './french';

const MAX_LISTED_SUBJECT_COUNT = 6;

const SITUATION_NOTES: Partial<Record<Situation, string>> = {
  reorientation: 'réorientation',
  allegement: 'programme allégé',
  passerelle: 'programme complémentaire',
  abroad: 'hors Fédération Wallonie-Bruxelles',
  promo_sociale: 'enseignement pour adultes',
  prior_degree: 'diplôme obtenu',
};

const SCOPE_NAMES = {
  total: '',
  block_1: ' du premier bloc annuel',
  bridging: ' du programme complémentaire',
};

function writeCredits(count: number): string {
  return writeCount(count, 'crédit', 'crédits');
}

function writeYear({ year, creditsEarned, hasExamsRemaining }: YearSummary): string {
  const notes = [
    year.creditsRecognised > 0 &&
      writeCount(year.creditsRecognised, 'crédit valorisé', 'crédits valorisés') + ' en plus',
    ...year.situations.map((situation) => SITUATION_NOTES[situation]),
    hasExamsRemaining && 'année en cours',
  ].filter(Boolean);
  const result = `${writeCount(creditsEarned, 'crédit acquis', 'crédits acquis')} sur ${year.creditsEnrolled}`;
  return `– ${year.label}, ${writeProgramme(year.programme, CYCLE_NAMES[year.cycle])}\u00A0: ${result}${notes.length > 0 ? ` (${notes.join(', ')})` : ''}`;
}

export function writePath({ path }: LetterContext): string {
  return path.length > 0
    ? `Mon parcours est le suivant\u00A0:\n${path.map(writeYear).join('\u00A0;\n')}.`
    : '';
}

/** The verdict is about one year and one programme, and says nothing about another. */
export function doesVerdictSupportChallenge(
  verdict: Verdict,
  { academicYear, programme = '' }: LetterFields,
): boolean {
  return (
    verdict.status === 'eligible' &&
    verdict.reason !== 'programme_completed' &&
    verdict.targetYear === academicYear &&
    verdict.programme?.nameKey === toProgrammeKey(programme)
  );
}

function writeEligibilityBasis({ reason, milestone }: Verdict): string {
  if (reason === 'annual_programme_passed')
    return 'J’ai acquis la totalité des crédits de mon dernier programme annuel';
  if (reason !== 'milestone_met' || !milestone)
    return 'Aucun seuil de crédits ne m’est applicable à ce stade';
  return `J’ai acquis ou valorisé ${writeCredits(milestone.creditsCounted)}${SCOPE_NAMES[milestone.scope]}, pour ${milestone.creditsRequired} requis à ce stade`;
}

export function writeOwnCount({ verdict, fields, ruleSet }: LetterContext): string {
  if (!doesVerdictSupportChallenge(verdict, fields)) return '';
  const { enrolmentCount, extraEnrolmentCount, trace } = verdict;
  const excludedLabels = trace.years
    .filter(({ exclusion }) => exclusion && exclusion !== 'other_cycle')
    .map(({ label }) => label);
  const [extraEnrolment] = trace.extraEnrolments;
  const count =
    enrolmentCount === 0
      ? 'aucune inscription n’entre'
      : writeCount(enrolmentCount, 'inscription entre', 'inscriptions entrent');
  return joinSentences(
    `Selon mon décompte, ${count} en ligne de compte dans ce cycle.`,
    excludedLabels.length === 1 && `L’année ${writeList(excludedLabels)} n’est pas comptée.`,
    excludedLabels.length > 1 && `Les années ${writeList(excludedLabels)} ne sont pas comptées.`,
    extraEnrolment !== undefined &&
      `Mon parcours me donne droit à ${writeCount(extraEnrolmentCount, 'inscription supplémentaire', 'inscriptions supplémentaires')}${writeCitation(ruleSet, extraEnrolment)}.`,
    `${writeEligibilityBasis(verdict)}${writeCitation(ruleSet, verdict)}.`,
    'J’estime donc être finançable.',
  );
}

/** The subjects that the student listed may be only some of the year's, hence « notamment ». */
export function writeRemainingWork({ path, subjects, fields }: LetterContext): string {
  const summary = findLatestProgrammeYear(path, fields.programme);
  if (!summary || summary.programme.hasDegree) return '';
  const { programmeCredits, bridgingCreditsRequired } = summary.programme;
  const remainingCredits = programmeCredits + bridgingCreditsRequired - summary.held.total;
  const names = subjects
    .filter((subject) => subject.yearId === summary.year.id && getSubjectOutcome(subject) !== 'passed')
    .sort((left, right) => right.credits - left.credits || left.name.localeCompare(right.name))
    .slice(0, MAX_LISTED_SUBJECT_COUNT)
    .map(({ name, credits }) => `${quoteText(name)} (${writeCredits(credits)})`);
  return joinSentences(
    `Il me reste ${writeCredits(remainingCredits)} à acquérir dans ce cursus.`,
    names.length > 0 && `Je dois notamment valider ${writeList(names)}.`,
  );
}
