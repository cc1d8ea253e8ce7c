import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryScreen } from '@/components/recovery/MissingEntryScreen';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { sanitizeText } from '@/domain/input/text';
import type { Letter } from '@/domain/records';
import { MAX_BODY_LENGTH } from '@/domain/recovery/letter/fields';
import { useRecords } from '@/hooks/records/useRecords';
import { useAutosave } from '@/hooks/recovery/useAutosave';

const EDITOR_LINE_COUNT = 28;

function LetterTextEditor({ letter }: { letter: Letter }): ReactNode {
  const { t } = useTranslation(['recovery', 'common']);
  const navigation = useNavigation();
  const { autosave } = useAutosave();
  // Until the first keystroke, the editor follows the store, which another device may update.
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    autosave({ ...letter, body: sanitizeText(nextText), isEdited: true });
  }

  return (
    <Screen
      title={t('letters.body')}
      overline={t('letters.autosave')}
      exit="close"
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
    >
      <TextField
        label={t('letters.body')}
        isLabelHidden
        multiline
        numberOfLines={EDITOR_LINE_COUNT}
        maxLength={MAX_BODY_LENGTH}
        value={typedText ?? letter.body}
        onChangeText={changeText}
      />
    </Screen>
  );
}

export function LetterTextScreen({ route }: StaticScreenProps<{ letterId: string }>): ReactNode {
  const letter = useRecords('letter').find(({ id }) => id === route.params.letterId);
  return letter ? <LetterTextEditor letter={letter} /> : <MissingEntryScreen />;
}
