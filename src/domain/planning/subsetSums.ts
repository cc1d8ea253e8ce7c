import type { OpenUnit } from './projection';

export interface Selection {
  units: OpenUnit[];
  unlistedCredits: number;
}

/** At each index, the fewest `units` whose credits add up to that index. */
function listSubjectSelections(units: OpenUnit[]): (OpenUnit[] | undefined)[] {
  const selections: (OpenUnit[] | undefined)[] = [[]];
  for (const credits of [...new Set(units.map((unit) => unit.credits))].sort((a, b) => b - a)) {
    // Descending, so that a selection takes each unit once.
    let sums = [...selections.keys()].reverse();
    for (const unit of units.filter((entry) => entry.credits === credits)) {
      const improvedSums: number[] = [];
      for (const sum of sums) {
        const base = selections[sum];
        if (base && base.length + 1 < (selections[sum + credits]?.length ?? Infinity)) {
          selections[sum + credits] = [...base, unit];
          improvedSums.push(sum + credits);
        }
      }
      // The next unit of this size can only extend a selection that this one has just improved.
      sums = improvedSums;
    }
  }
  return selections;
}

/**
 * At each index, a selection of that many credits, if one exists. The subjects behind an unlisted
 * unit are unknown, so any part of it can be taken; it only tops up the listed subjects.
 */
export function listSelections(units: OpenUnit[]): (Selection | undefined)[] {
  const unlistedUnit = units.find(({ subject }) => subject === null);
  const subjectSelections = listSubjectSelections(units.filter(({ subject }) => subject !== null));
  const availableCredits = unlistedUnit?.credits ?? 0;
  let listedSum = 0;
  return Array.from({ length: subjectSelections.length + availableCredits }, (_, sum) => {
    if (subjectSelections[sum]) listedSum = sum;
    const unlistedCredits = sum - listedSum;
    if (unlistedCredits > availableCredits) return undefined;
    const subjectUnits = subjectSelections[listedSum] ?? [];
    if (!unlistedUnit || unlistedCredits === 0) return { units: subjectUnits, unlistedCredits };
    return { units: [...subjectUnits, { ...unlistedUnit, credits: unlistedCredits }], unlistedCredits };
  });
}

/** Binary search. `predicate` must be false and then true along `items`; returns their length if never true. */
export function findFirstIndex<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}
