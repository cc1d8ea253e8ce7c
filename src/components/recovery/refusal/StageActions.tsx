import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { findRefusalLetter, type LetterKind } from '@/domain/recovery/letter/fields';
import {
  listRefusalActions,
  type RefusalAction,
  type RefusalProgressField,
  type TrackedRefusal,
} from '@/domain/recovery/refusal';
import { useRecords } from '@/hooks/records/useRecords';

export function StageActions(tracked: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation();
  const letters = useRecords('letter');
  const refusalId = tracked.refusal.id;

  function openLetter(kind: LetterKind): void {
    const draft = findRefusalLetter(letters, kind, tracked.refusal);
    if (draft) navigation.navigate('Letter', { letterId: draft.id });
    else navigation.navigate('LetterForm', { kind, refusalId });
  }

  function openEditor(field?: RefusalProgressField): void {
    navigation.navigate('RefusalEditor', { refusalId, field });
  }

  const handlers: Record<RefusalAction, () => void> = {
    enterTimeLimit: () => openEditor(),
    writeAppeal: () => openLetter('internal_appeal'),
    writeFormalNotice: () => openLetter('formal_notice'),
    appealSent: () => openEditor('appealSentDate'),
    formalNoticeSent: () => openEditor('formalNoticeSentDate'),
    outcome: () => openEditor('outcome'),
    trackRejection: () => navigation.navigate('RefusalEditor', { kind: 'appeal_rejected' }),
    talk: () => navigation.navigate('Contacts'),
  };
  return (
    <View className="gap-2">
      {listRefusalActions(tracked).map((action, index) => (
        <Button
          key={action}
          label={t(`refusals.actions.${action}`)}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={handlers[action]}
        />
      ))}
    </View>
  );
}
