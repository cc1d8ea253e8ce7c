import type { FieldSpec } from './fields';
import {
  getSection,
  indexEntries,
  SECTION_NAMES,
  type EntryReference,
  type RuleSetContent,
} from './sections';
import { areValuesEqual, type RuleEntry } from './values';

export interface EntryDifference extends EntryReference {
  kind: 'added' | 'changed' | 'deleted';
  before: RuleEntry | undefined;
  after: RuleEntry | undefined;
}

export function listDifferences(base: RuleSetContent, content: RuleSetContent): EntryDifference[] {
  return SECTION_NAMES.flatMap((section) => {
    if (areValuesEqual(base[section], content[section])) return [];
    const baseEntries = indexEntries(base, section);
    const entries = indexEntries(content, section);
    return [...new Set([...baseEntries.keys(), ...entries.keys()])].flatMap((entryKey): EntryDifference[] => {
      const before = baseEntries.get(entryKey);
      const after = entries.get(entryKey);
      if (areValuesEqual(before, after)) return [];
      const kind = before && after ? 'changed' : after ? 'added' : 'deleted';
      return [{ section, entryKey, kind, before, after }];
    });
  });
}

/** For an added entry, every field that has a value. */
export function listChangedFields({ section, before, after }: EntryDifference): FieldSpec[] {
  if (!after) return [];
  return getSection(section).fields.filter(
    ({ name }) => !areValuesEqual(before?.[name] ?? null, after[name]),
  );
}

export function isSameEntry(first: EntryReference, second: EntryReference): boolean {
  return first.section === second.section && first.entryKey === second.entryKey;
}
