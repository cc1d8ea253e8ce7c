import { getSubjectOutcome, type Situation, type YearSummary } from '@/domain/eligibility';
import type { Subject } from '@/domain/records';

import { CYCLE_NAMES, findLatestProgrammeYear, type LetterContext } from './context';
import { joinSentences, quoteText, writeCount, writeCredits, writeList, writeProgramme } from './french';

const MAX_LISTED_SUBJECT_COUNT = 6;

const SITUATION_NOTES: Partial<Record<Situation, string>> = {
  reorientation: 'réorientation',
  allegement: 'programme allégé',
  passerelle: 'programme complémentaire',
  abroad: 'hors Fédération Wallonie-Bruxelles',
  promo_sociale: 'enseignement pour adultes',
  prior_degree: 'diplôme obtenu',
};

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

/**
 * In a finished year, a subject without a result may have been passed. So may any subject, if the
 * year's total leaves too few credits for them all.
 */
function listUnearnedSubjects(
  { year, creditsEarned, hasExamsRemaining }: YearSummary,
  subjects: readonly Subject[],
): Subject[] {
  const unearnedSubjects = subjects.filter(
    (subject) =>
      subject.yearId === year.id &&
      (hasExamsRemaining ? getSubjectOutcome(subject) !== 'passed' : subject.status === 'failed'),
  );
  const unearnedCredits = unearnedSubjects.reduce((sum, { credits }) => sum + credits, 0);
  return creditsEarned + unearnedCredits <= year.creditsEnrolled ? unearnedSubjects : [];
}

/** The subjects that the student listed may be only some of the year's, hence « notamment ». */
export function writeRemainingWork({ path, subjects, fields }: LetterContext): string {
  const summary = findLatestProgrammeYear(path, fields.programme);
  if (!summary || summary.programme.hasDegree) return '';
  const { programmeCredits, bridgingCreditsRequired } = summary.programme;
  const remainingCredits = programmeCredits + bridgingCreditsRequired - summary.held.total;
  const names = listUnearnedSubjects(summary, subjects)
    .sort((left, right) => right.credits - left.credits || left.name.localeCompare(right.name))
    .slice(0, MAX_LISTED_SUBJECT_COUNT)
    .map(({ name, credits }) => `${quoteText(name)} (${writeCredits(credits)})`);
  return joinSentences(
    `À ce jour, il me reste ${writeCredits(remainingCredits)} à acquérir dans ce cursus.`,
    names.length > 0 && `Je dois notamment valider ${writeList(names)}.`,
  );
}
