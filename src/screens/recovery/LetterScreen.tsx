import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LetterPreview } from '@/components/recovery/letter/LetterPreview';
import { LetterWarnings } from '@/components/recovery/letter/LetterWarnings';
import { MissingEntryScreen } from '@/components/recovery/MissingEntryScreen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Letter } from '@/domain/records';
import { useRecords } from '@/hooks/records/useRecords';
import { useDeletion } from '@/hooks/recovery/useDeletion';
import { useLetterActions } from '@/hooks/recovery/useLetterActions';

function LetterView({ letter }: { letter: Letter }): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const navigation = useNavigation();
  const { exportPdf, share, copy, rewrite, isRewritable } = useLetterActions(letter);
  const deleteLetter = useDeletion('letter', letter.id);
  const { id: letterId, kind, body } = letter;
  const footer = (
    <View className="flex-row items-center gap-2">
      <Button
        className="flex-1"
        label={t('actions.exportPdf')}
        isLoading={exportPdf.isPending}
        onPress={exportPdf.run}
      />
      <IconButton icon="copy-outline" label={t('actions.copy')} onPress={copy.run} />
      <IconButton icon="share-outline" label={t('actions.share')} onPress={share.run} />
    </View>
  );
  return (
    <Screen title={t(`kinds.${kind}.title`)} footer={footer}>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon="list"
          label={t('actions.editAnswers')}
          onPress={() => navigation.navigate('LetterForm', { kind, letterId })}
        />
        <Chip
          icon="pencil"
          label={t('actions.editText')}
          onPress={() => navigation.navigate('LetterText', { letterId })}
        />
        {isRewritable && <Chip icon="refresh" label={t('actions.rewrite')} onPress={rewrite.run} />}
      </View>
      <LetterWarnings letter={letter} />
      <LetterPreview body={body} />
      <Button variant="danger" icon="trash-outline" label={t('remove.action')} onPress={deleteLetter} />
    </Screen>
  );
}

export function LetterScreen({ route }: StaticScreenProps<{ letterId: string }>): ReactNode {
  const letter = useRecords('letter').find(({ id }) => id === route.params.letterId);
  return letter ? <LetterView letter={letter} /> : <MissingEntryScreen />;
}
