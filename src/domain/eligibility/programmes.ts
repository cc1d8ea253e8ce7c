import { foldText } from '@/domain/input/text';
import type { AcademicYear } from '@/domain/records';

import { getParameter, listMilestoneRules } from './rules';
import type {
  Credits,
  CreditScope,
  EligibilityRules,
  MilestoneRule,
  Programme,
  ProgrammeStanding,
  Situation,
} from './types';

export const MILESTONE_SCOPES: Record<MilestoneRule['kind'], CreditScope> = {
  first_unit: 'block_1',
  block_one: 'block_1',
  late_block_one: 'block_1',
  total: 'total',
  bridging: 'bridging',
  total_with_short_bridging: 'total',
  total_with_long_bridging: 'total',
};

/** Programme names are equal regardless of case, accents, spacing and the style of apostrophe. */
export function toProgrammeKey(name: string): string {
  return foldText(name).replace(/ /g, '').replace(/’/g, "'");
}

const EXTERNAL_SITUATIONS: readonly Situation[] = ['abroad', 'promo_sociale'];

export function findExternalSituation({ situations }: Pick<AcademicYear, 'situations'>): Situation | null {
  return EXTERNAL_SITUATIONS.find((situation) => situations.includes(situation)) ?? null;
}

export function isExternalYear(year: Pick<AcademicYear, 'situations'>): boolean {
  return findExternalSituation(year) !== null;
}

/** A master 120 after a completed master 60 of the same name is another programme. */
export function isSameProgramme(existing: Programme, candidate: Programme): boolean {
  return (
    existing.nameKey === candidate.nameKey &&
    existing.cycle === candidate.cycle &&
    existing.externalSituation === candidate.externalSituation &&
    (!existing.hasDegree || existing.programmeCredits === candidate.programmeCredits)
  );
}

/** The credits that each scope of `programme` comprises: 0 for a block that no milestone tests. */
export function getProgrammeSizes(programme: Programme, rules: EligibilityRules): Credits {
  const milestones = programme.externalSituation ? [] : listMilestoneRules(rules, programme);
  const isTested = (scope: CreditScope): boolean =>
    milestones.some(({ kind }) => MILESTONE_SCOPES[kind] === scope);
  return {
    total: programme.programmeCredits + programme.bridgingCreditsRequired,
    block_1: isTested('block_1') ? getParameter(rules, 'blockCredits') : 0,
    bridging: isTested('bridging') ? programme.bridgingCreditsRequired : 0,
  };
}

/** The Paysage decree calls such a student a first-year student, repeaters included (art. 148). */
export function isBlockOneUnfinished(
  standing: Pick<ProgrammeStanding, 'held'> & Programme,
  rules: EligibilityRules,
): boolean {
  return !standing.hasDegree && standing.held.block_1 < getProgrammeSizes(standing, rules).block_1;
}
