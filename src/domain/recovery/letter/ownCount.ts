import {
  computeVerdict,
  getStartYear,
  toProgrammeKey,
  type Citation,
  type Verdict,
} from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

import { findLatestProgrammeYear, writeCitation, type LetterContext } from './context';
import { joinSentences, writeCredits, writeList } from './french';

const SCOPE_NAMES = {
  total: '',
  block_1: ' du premier bloc annuel',
  bridging: ' du programme complémentaire',
};

/**
 * Returns the verdict for the letter's academic year, if it is eligible for the letter's programme.
 * Home's verdict cannot serve: it is about the following year once the path holds the refused one.
 */
export function findSupportingVerdict({ input, path, ruleSet, fields }: LetterContext): Verdict | null {
  const { academicYear, programme = '' } = fields;
  if (!academicYear) return null;
  const years = input.years.filter(({ label }) => label < academicYear);
  // Any date within academicYear makes it the target year.
  const currentDate = `${getStartYear(academicYear)}-12-31`;
  const verdict = computeVerdict({ ...input, years, currentDate }, ruleSet);
  const isSupporting =
    verdict.status === 'eligible' &&
    verdict.reason !== 'programme_completed' &&
    verdict.programme?.nameKey === toProgrammeKey(programme) &&
    verdict.programme.cycle === findLatestProgrammeYear(path, programme)?.programme.cycle;
  return isSupporting ? verdict : null;
}

/** One parenthesis for each source, with all of its articles. */
function writeCitations(ruleSet: RuleSet, citations: readonly Citation[]): string {
  return [...new Set(citations.map(({ sourceId }) => sourceId))]
    .map((sourceId) => {
      const articleRefs = citations
        .filter((item) => item.sourceId === sourceId)
        .map((item) => item.articleRef);
      return writeCitation(ruleSet, { sourceId, articleRef: writeList([...new Set(articleRefs)]) });
    })
    .join('');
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

function writeExcludedYears(verdict: Verdict, ruleSet: RuleSet): string {
  const years = verdict.trace.years.filter(({ exclusion }) => exclusion && exclusion !== 'other_cycle');
  if (years.length === 0) return '';
  const labels = writeList(years.map(({ label }) => label));
  const citations = writeCitations(ruleSet, years);
  return years.length === 1
    ? `L’année ${labels} ne doit pas être comptée${citations}.`
    : `Les années ${labels} ne doivent pas être comptées${citations}.`;
}

export function writeOwnCount(context: LetterContext): string {
  const { ruleSet } = context;
  const verdict = findSupportingVerdict(context);
  if (!verdict) return '';
  const { enrolmentCount, extraEnrolmentCount, trace } = verdict;
  const extras =
    extraEnrolmentCount === 1
      ? 'une inscription supplémentaire'
      : `${extraEnrolmentCount}\u00A0inscriptions supplémentaires`;
  return joinSentences(
    `Selon mon décompte, ${writeEnrolmentCount(enrolmentCount)} en ligne de compte dans ce cycle.`,
    writeExcludedYears(verdict, ruleSet),
    extraEnrolmentCount > 0 &&
      `Mon parcours me donne droit à ${extras}${writeCitations(ruleSet, trace.extraEnrolments)}.`,
    `${writeEligibilityBasis(verdict)}${writeCitation(ruleSet, verdict)}.`,
    `J’estime donc être finançable pour l’année académique ${verdict.targetYear}.`,
  );
}
