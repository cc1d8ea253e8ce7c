import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySources } from '@/components/recovery/EntrySources';
import { MissingEntryScreen } from '@/components/recovery/MissingEntryScreen';
import { RefusalTimeline } from '@/components/recovery/refusal/RefusalTimeline';
import { StageCard } from '@/components/recovery/refusal/StageCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeletion } from '@/hooks/recovery/useDeletion';
import { useTrackedRefusals } from '@/hooks/recovery/useTrackedRefusals';

export function RefusalScreen({ route }: StaticScreenProps<{ refusalId: string }>): ReactNode {
  const { t } = useTranslation(['recovery', 'common']);
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const { refusalId } = route.params;
  const deleteRefusal = useDeletion('refusal', refusalId);
  const tracked = useTrackedRefusals().find(({ refusal }) => refusal.id === refusalId);
  if (!tracked) return <MissingEntryScreen />;

  const { refusal, remedy, stage } = tracked;
  const isLodged = refusal.appealSentDate !== null || refusal.outcome !== null;
  return (
    <Screen
      title={remedy ? localize(remedy.title) : t('refusals.detailTitle')}
      actions={
        <IconButton
          icon="pencil"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('RefusalEditor', { refusalId })}
        />
      }
    >
      <StageCard {...tracked} />
      {remedy && !isLodged && (
        <Card title={t('refusals.remedyTitle')}>
          <Text color="onSurfaceVariant">{localize(remedy.description)}</Text>
          <EntrySources {...remedy} />
        </Card>
      )}
      <RefusalTimeline {...tracked} />
      {remedy && isLodged && (
        <Card title={t('matches.sources')}>
          <EntrySources {...remedy} />
        </Card>
      )}
      {stage.dueDate && (
        <Notice message={t(refusal.appealSentDate ? 'refusals.waitingNote' : 'refusals.countingNote')} />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('refusals.remove.action')}
        onPress={deleteRefusal}
      />
    </Screen>
  );
}
