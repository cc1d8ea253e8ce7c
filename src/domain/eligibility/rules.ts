import type { Citation, Cycle, EligibilityRules, MilestoneRule, ProgrammeCredits, Situation } from './types';

type Parameter = EligibilityRules['parameters'][number];
type RuleCitation = EligibilityRules['citations'][number];
type Adjustment = EligibilityRules['situationAdjustments'][number];

type CodeIndex<Entry extends { code: string }> = Record<Entry['code'], Entry>;

interface RuleIndex {
  parameters: CodeIndex<Parameter>;
  citations: CodeIndex<RuleCitation>;
  adjustments: CodeIndex<Adjustment>;
  milestones: Map<string, MilestoneRule[]>;
}

// Rule sets are immutable, and What-if and the server evaluate one of them thousands of times.
const ruleIndexes = new WeakMap<EligibilityRules, RuleIndex>();

/** The server publishes a rule set only if it has an entry for every code. */
function indexByCode<Entry extends { code: string }>(entries: Entry[]): CodeIndex<Entry> {
  return Object.fromEntries(entries.map((entry) => [entry.code, entry])) as CodeIndex<Entry>;
}

function getRuleIndex(rules: EligibilityRules): RuleIndex {
  const cachedIndex = ruleIndexes.get(rules);
  if (cachedIndex) return cachedIndex;

  const milestones = new Map<string, MilestoneRule[]>();
  for (const milestone of rules.milestones) {
    const key = milestone.cycle + milestone.programmeCredits;
    milestones.set(key, [...(milestones.get(key) ?? []), milestone]);
  }
  const index = {
    parameters: indexByCode(rules.parameters),
    citations: indexByCode(rules.citations),
    adjustments: indexByCode(rules.situationAdjustments),
    milestones,
  };
  ruleIndexes.set(rules, index);
  return index;
}

export function getParameter(rules: EligibilityRules, code: Parameter['code']): number {
  return getRuleIndex(rules).parameters[code].value;
}

export function getAdjustment(rules: EligibilityRules, situation: Situation): Adjustment {
  return getRuleIndex(rules).adjustments[situation];
}

export function getCitation(rules: EligibilityRules, code: RuleCitation['code']): Citation {
  const { articleRef, sourceId } = getRuleIndex(rules).citations[code];
  return { articleRef, sourceId };
}

export function getSituationCitation(rules: EligibilityRules, situation: Situation): Citation {
  const { articleRef, sourceId } = getAdjustment(rules, situation);
  return { articleRef, sourceId };
}

export function listMilestoneRules(
  rules: EligibilityRules,
  programme: { cycle: Cycle; programmeCredits: ProgrammeCredits },
): MilestoneRule[] {
  return getRuleIndex(rules).milestones.get(programme.cycle + programme.programmeCredits) ?? [];
}

/** The sizes that the rule set has milestones for, in ascending order. */
export function listProgrammeSizes(rules: EligibilityRules, cycle: Cycle): ProgrammeCredits[] {
  const milestones = rules.milestones.filter((milestone) => milestone.cycle === cycle);
  return [...new Set(milestones.map(({ programmeCredits }) => programmeCredits))].sort(
    (first, second) => first - second,
  );
}
