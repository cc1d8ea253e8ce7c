export type RuleValue = string | number | boolean | null | RuleValue[] | RuleEntry;

/** One milestone, source, deadline or other item of a rule set, as the generic forms see it. */
export interface RuleEntry {
  [name: string]: RuleValue | undefined;
}

export function isEntry(value: RuleValue | undefined): value is RuleEntry {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function toEntry(value: RuleValue | undefined): RuleEntry {
  return isEntry(value) ? value : {};
}

export function toList(value: RuleValue | undefined): RuleValue[] {
  return Array.isArray(value) ? value : [];
}

/** Returns an empty string for anything but a string or a number. */
export function toText(value: RuleValue | undefined): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Deep equality that ignores the order of keys, which PostgreSQL does not keep. */
export function areValuesEqual(first: RuleValue | undefined, second: RuleValue | undefined): boolean {
  if (first === second) return true;
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length && first.every((item, index) => areValuesEqual(item, second[index]))
    );
  }
  if (!isEntry(first) || !isEntry(second)) return false;
  for (const name in first) if (!areValuesEqual(first[name], second[name])) return false;
  for (const name in second) if (first[name] === undefined && second[name] !== undefined) return false;
  return true;
}
