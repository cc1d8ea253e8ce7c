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
  const requirement =
    milestone.kind === 'first_unit'
      ? 'd’une unité d’enseignement'
      : `de ${writeCredits(milestone.creditsRequired)}`;
  return `J’ai acquis ou valorisé ${writeCredits(milestone.creditsCounted)}${SCOPE_NAMES[milestone.scope]}, alors que le seuil applicable est ${requirement}`;
}

function writeEnrolmentCount(count: number): string {
  if (count === 0) return 'aucune inscription n’entre';
  return count === 1 ? 'une seule inscription entre' : `${count}\u00A0inscriptions entrent`;
}

function writeExcludedYears({ verdict, ruleSet }: LetterContext): string {
  const years = verdict.trace.years.filter(({ exclusion }) => exclusion && exclusion !== 'other_cycle');
  if (years.length === 0) return '';
  const labels = writeList(years.map(({ label }) => label));
  const citations = [...new Set(years.map((year) => writeCitation(ruleSet, year)))].join('');
  return years.length === 1
    ? `L’année ${labels} n’est pas comptée${citations}.`
    : `Les années ${labels} ne sont pas comptées${citations}.`;
}

export function writeOwnCount(context: LetterContext): string {
  const { verdict, fields, ruleSet } = context;
  if (!doesVerdictSupportChallenge(verdict, fields)) return '';
  const { enrolmentCount, extraEnrolmentCount, trace } = verdict;
  const [extraEnrolment] = trace.extraEnrolments;
  const extras =
    extraEnrolmentCount === 1
      ? 'une inscription supplémentaire'
      : `${extraEnrolmentCount}\u00A0inscriptions supplémentaires`;
  return joinSentences(
    `Selon mon décompte, ${writeEnrolmentCount(enrolmentCount)} en ligne de compte dans ce cycle.`,
    writeExcludedYears(context),
    extraEnrolment !== undefined &&
      `Mon parcours me donne droit à ${extras}${writeCitation(ruleSet, extraEnrolment)}.`,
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
    `À ce jour, il me reste ${writeCredits(remainingCredits)} à acquérir dans ce cursus.`,
    names.length > 0 && `Je dois notamment valider ${writeList(names)}.`,
  );
}
