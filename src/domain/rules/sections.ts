import type { RuleSet, Schemas } from '@/domain/records';

import { getRuleSetField, type FieldSpec } from './fields';
import { isEntry, toEntry, toList, toText, type RuleEntry, type RuleValue } from './values';

export type RuleSetContent = Schemas['RuleSetContent'];
export type SectionName = Exclude<keyof RuleSetContent, 'schemaVersion' | 'version'>;

export const SECTION_GROUPS = {
  verdict: ['milestones', 'situationAdjustments', 'parameters', 'citations'],
  recovery: ['exemptions', 'remedies', 'internalAppeal', 'aidEntries', 'aidQuestions', 'contacts'],
  general: ['deadlines', 'sources', 'academicYear'],
} as const satisfies Record<string, SectionName[]>;

export const SECTION_NAMES: SectionName[] = Object.values(SECTION_GROUPS).flat();

export interface Section {
  name: SectionName;
  /** The fields of one entry. */
  fields: FieldSpec[];
  /** The field that identifies an entry. Null for a section that is a single entry. */
  keyName: string | null;
  /** Its codes are fixed by the engine, so entries are edited but never added or deleted. */
  isClosed: boolean;
  maxCount: number;
}

export interface EntryReference {
  section: SectionName;
  entryKey: string;
}

function createSection(name: SectionName): Section {
  const field = getRuleSetField(name);
  const entryField = field.kind === 'list' ? field.item : field;
  const fields = entryField.kind === 'group' ? entryField.fields : [entryField];
  const keyField = fields.find((candidate) => candidate.name === 'code' || candidate.name === 'id');
  return {
    name,
    fields,
    keyName: keyField?.name ?? null,
    isClosed: keyField?.kind !== 'text',
    maxCount: field.kind === 'list' ? field.maxCount : 1,
  };
}

const sectionsByName = new Map<SectionName, Section>();

export function getSection(name: SectionName): Section {
  const cachedSection = sectionsByName.get(name);
  if (cachedSection) return cachedSection;
  const section = createSection(name);
  sectionsByName.set(name, section);
  return section;
}

export function toContent({ publishedAt, changeNote, earlierVersions, ...content }: RuleSet): RuleSetContent {
  return content;
}

export function getEntryKey(name: SectionName, entry: RuleEntry): string {
  const { keyName } = getSection(name);
  return keyName === null ? name : toText(entry[keyName]);
}

/** A section that is an object or a scalar counts as one entry. */
export function listEntries(content: RuleSetContent, name: SectionName): RuleEntry[] {
  const value: RuleValue = content[name];
  if (Array.isArray(value)) return toList(value).map(toEntry);
  return [isEntry(value) ? value : { [name]: value }];
}

export function indexEntries(content: RuleSetContent, name: SectionName): Map<string, RuleEntry> {
  return new Map(listEntries(content, name).map((entry) => [getEntryKey(name, entry), entry]));
}

export function replaceEntries(
  content: RuleSetContent,
  name: SectionName,
  entries: RuleEntry[],
): RuleSetContent {
  const [firstEntry = {}] = entries;
  const singleValue = isEntry(content[name]) ? firstEntry : firstEntry[name];
  return { ...content, [name]: Array.isArray(content[name]) ? entries : singleValue };
}

/** Replaces the entry under `entryKey`, or deletes it if `entry` is undefined. A new one goes at `newIndex`. */
export function setEntry(
  content: RuleSetContent,
  { section, entryKey }: EntryReference,
  entry: RuleEntry | undefined,
  newIndex = Infinity,
): RuleSetContent {
  const entries = listEntries(content, section);
  const index = entries.findIndex((candidate) => getEntryKey(section, candidate) === entryKey);
  entries.splice(index < 0 ? newIndex : index, index < 0 ? 0 : 1, ...(entry ? [entry] : []));
  return replaceEntries(content, section, entries);
}
