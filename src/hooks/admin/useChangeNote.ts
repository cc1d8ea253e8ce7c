import type { Schemas } from '@/domain/records';
import { useLocalValue } from '@/hooks/records/useLocalValue';

export type ChangeNote = Schemas['LocalizedText'];

export const EMPTY_CHANGE_NOTE: ChangeNote = { fr: '', en: '' };

/** Stored apart from the draft, so that a keystroke does not rewrite the whole rule set. */
export function useChangeNote(): ReturnType<typeof useLocalValue<ChangeNote>> {
  return useLocalValue('ruleChangeNote', EMPTY_CHANGE_NOTE);
}
