import { listDifferences } from './differences';
import {
  indexEntries,
  setEntry,
  type EntryReference,
  type RuleSetContent,
  type SectionName,
} from './sections';
import { areValuesEqual, isEntry, toEntry, type RuleEntry, type RuleValue } from './values';

export interface RuleDraft {
  /** The published version that `content` is compared with. */
  base: RuleSetContent;
  content: RuleSetContent;
  /** Whether the draft was begun before `base` was published. */
  isRebased: boolean;
  /** Entries in which the draft overrides a change that was published meanwhile. */
  conflicts: EntryReference[];
}

export function createDraft(base: RuleSetContent, content: RuleSetContent = base): RuleDraft {
  return { base, content, isRebased: false, conflicts: [] };
}

type OptionalValue = RuleValue | undefined;

/** A three-way merge, field by field. Where both sides changed a value, the draft's is kept. */
function mergeValues(
  base: OptionalValue,
  drafted: OptionalValue,
  published: OptionalValue,
  onConflict: () => void,
): OptionalValue {
  if (areValuesEqual(drafted, base) || areValuesEqual(drafted, published)) return published;
  if (areValuesEqual(published, base)) return drafted;
  if (isEntry(drafted) && isEntry(published)) {
    return Object.fromEntries(
      Object.keys(published).map((name) => [
        name,
        mergeValues(toEntry(base)[name], drafted[name], published[name], onConflict),
      ]),
    );
  }
  onConflict();
  return drafted;
}

/** Merges an edited `entry`, which was read as `original`, into what that entry is now. */
export function mergeEntry(
  original: RuleEntry | undefined,
  entry: RuleEntry,
  current: RuleEntry | undefined,
): RuleEntry {
  const merged = mergeValues(original, entry, current, () => undefined);
  return isEntry(merged) ? merged : entry;
}

/** Carries the draft's changes over to the `active` version, and keeps that version's own changes. */
export function rebaseDraft(draft: RuleDraft, active: RuleSetContent): RuleDraft {
  // Not by version alone: a restored database can reuse a version number.
  if (areValuesEqual(draft.base, active)) return draft;

  const conflicts = [...draft.conflicts];
  const publishedEntries = new Map<SectionName, Map<string, RuleEntry>>();
  let content = active;
  for (const { section, entryKey, before, after } of listDifferences(draft.base, draft.content)) {
    const entries = publishedEntries.get(section) ?? indexEntries(active, section);
    publishedEntries.set(section, entries);
    const published = entries.get(entryKey);
    const merged = mergeValues(before, after, published, () => conflicts.push({ section, entryKey }));
    content = setEntry(content, { section, entryKey }, isEntry(merged) ? merged : undefined);
  }
  const hasChanges = listDifferences(active, content).length > 0;
  return hasChanges ? { base: active, content, isRebased: true, conflicts } : createDraft(active);
}

/** Gives an entry its published value again, at its published position if it was deleted. */
export function revertEntry({ base, content }: RuleDraft, reference: EntryReference): RuleSetContent {
  const baseEntries = indexEntries(base, reference.section);
  const baseIndex = [...baseEntries.keys()].indexOf(reference.entryKey);
  return setEntry(content, reference, baseEntries.get(reference.entryKey), baseIndex);
}
