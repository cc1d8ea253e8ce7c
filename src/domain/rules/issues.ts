import type { RuleDraft } from './draft';
import {
  getEntryKey,
  getSection,
  indexEntries,
  listEntries,
  SECTION_NAMES,
  type SectionName,
} from './sections';
import type { RuleEntry } from './values';

/** A validation error of the server, located in the draft. */
export interface DraftIssue {
  code: string;
  section: SectionName;
  /** Undefined when the error concerns the section as a whole. */
  target?: { entryKey: string; entry: RuleEntry; isDeleted: boolean };
  /** Within the entry, or within the section if there is no `target`. */
  path: string[];
}

/** Reads paths such as `content.milestones.3.sourceId`. Returns null for one outside the sections. */
export function locateIssue(
  { base, content }: RuleDraft,
  { path, code }: { path: string; code: string },
): DraftIssue | null {
  const [, sectionName, ...sectionPath] = path.split('.');
  const section = SECTION_NAMES.find((name) => name === sectionName);
  if (!section) return null;

  const [indexOrKey = ''] = sectionPath;
  const isSingleEntry = getSection(section).keyName === null;
  const isDeleted = code === 'missing_code';
  const entry = isDeleted
    ? indexEntries(base, section).get(indexOrKey)
    : listEntries(content, section)[isSingleEntry ? 0 : Number(indexOrKey)];
  if (!entry) return { code, section, path: sectionPath };
  const target = { entryKey: getEntryKey(section, entry), entry, isDeleted };
  return { code, section, target, path: sectionPath.slice(isSingleEntry ? 0 : 1) };
}
