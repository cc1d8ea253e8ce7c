import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { sanitizeText } from '@/domain/input/text';
import type { Letter } from '@/domain/records';
import { composeLetter } from '@/domain/recovery/letter/composeLetter';
import type { LetterFields, LetterKind } from '@/domain/recovery/letter/fields';
import { createInitialFields } from '@/domain/recovery/letter/initialFields';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';

import { useAutosave } from './useAutosave';
import { useStudentRecord } from './useStudentRecord';

export type LetterFormParams = {
  kind: LetterKind;
  letterId?: string;
  exemptionCode?: string;
  refusalId?: string;
};

interface LetterDraft {
  letter: Letter;
  hasChangedFields: boolean;
  /** Saves at once. A text that the student edited is left as it is. */
  updateFields: (changes: LetterFields) => void;
  saveLetter: (options: { discardsEdits: boolean }) => Promise<void>;
}

/** The letter behind the guided form. A new one is stored from its first change. */
export function useLetterDraft({ kind, letterId, exemptionCode, refusalId }: LetterFormParams): LetterDraft {
  const { createId, clock } = useServices();
  const { autosave, saveBeforeExit } = useAutosave();
  const record = useStudentRecord();
  const letters = useRecords('letter');
  const refusal = useRecords('refusal').find(({ id }) => id === refusalId);
  const today = useToday();
  const [newLetter] = useState<Letter>(() => ({
    id: letterId ?? createId(),
    kind,
    exemptionCode: exemptionCode ?? null,
    fields: createInitialFields({ kind, exemptionCode, refusal }, record, letters, today),
    body: '',
    isEdited: false,
    createdAt: clock.now(),
  }));
  // The inputs are controlled by state, since the store answers only after its write.
  const [changedFields, setChangedFields] = useState<LetterFields>({});
  const storedLetter = letters.find(({ id }) => id === newLetter.id) ?? newLetter;
  const letter = { ...storedLetter, fields: { ...storedLetter.fields, ...changedFields } };

  function applyChanges(changes: LetterFields, isEdited: boolean): Letter {
    const fields = Object.fromEntries(
      Object.entries({ ...letter.fields, ...changes }).map(([name, value]) => [name, sanitizeText(value)]),
    );
    const body = isEdited ? letter.body : composeLetter(letter.kind, { ...record, fields });
    return { ...letter, fields, body, isEdited };
  }

  return {
    letter,
    hasChangedFields: Object.keys(changedFields).length > 0,
    updateFields(changes) {
      setChangedFields((current) => ({ ...current, ...changes }));
      autosave(applyChanges(changes, letter.isEdited));
    },
    saveLetter: ({ discardsEdits }) => saveBeforeExit(applyChanges({}, letter.isEdited && !discardsEdits)),
  };
}
