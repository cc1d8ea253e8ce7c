import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { mergeEntry } from '@/domain/rules/draft';
import { createEntrySchema, toFormValues } from '@/domain/rules/entryForm';
import type { FieldSpec } from '@/domain/rules/fields';
import { getEntryKey, getSection, indexEntries, setEntry, type SectionName } from '@/domain/rules/sections';
import type { RuleEntry } from '@/domain/rules/values';

import { useRuleDraft } from './useRuleDraft';

export type EntryFormParams = {
  section: SectionName;
  /** Absent for a new entry. */
  entryKey?: string;
  /** A validation error of the server, to show beside its field. */
  errorPath?: string;
  errorCode?: string;
};

interface EntryForm {
  form: UseFormReturn<FieldValues>;
  fields: FieldSpec[];
  /** The entry as it was when the form opened. Undefined for a new one. */
  original: RuleEntry | undefined;
  saveEntry: (entry: RuleEntry) => Promise<void>;
  deleteEntry: () => Promise<void>;
}

export function useEntryForm({
  section: name,
  entryKey = '',
  errorPath,
  errorCode,
}: EntryFormParams): EntryForm {
  const { draft, updateContent } = useRuleDraft();
  const section = getSection(name);
  const entries = indexEntries(draft.content, name);
  const [original] = useState(entries.get(entryKey));
  const takenKeys = [...entries.keys()].filter((key) => key !== entryKey);
  // Students' letters, refusals and answers refer to published codes, so these cannot be renamed.
  const isKeyLocked = indexEntries(draft.base, name).has(entryKey);

  const form = useForm<FieldValues>({
    defaultValues: toFormValues(section.fields, original ?? {}),
    resolver: zodResolver(createEntrySchema(section, takenKeys)),
  });
  const { setError, clearErrors, subscribe } = form;
  useEffect(() => {
    if (!errorPath) return;
    setError(errorPath, { message: errorCode });
    const [fieldName] = errorPath.split('.');
    return subscribe({
      name: fieldName,
      formState: { values: true },
      callback: () => clearErrors(fieldName),
    });
  }, [setError, clearErrors, subscribe, errorPath, errorCode]);

  return {
    form,
    fields: section.fields.filter((field) => !isKeyLocked || field.name !== section.keyName),
    original,
    saveEntry: (entry) =>
      updateContent(({ content }) => {
        const reference = { section: name, entryKey: original ? entryKey : getEntryKey(name, entry) };
        // A version published while the form was open may have changed other fields of this entry.
        const current = indexEntries(content, name).get(reference.entryKey);
        return setEntry(content, reference, mergeEntry(original, entry, current));
      }),
    deleteEntry: () =>
      updateContent(({ content }) => setEntry(content, { section: name, entryKey }, undefined)),
  };
}
