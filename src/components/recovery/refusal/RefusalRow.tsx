import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useStageText } from '@/hooks/recovery/useStageText';

import { STAGE_STYLES } from './stageStyles';

export function RefusalRow({ refusal, remedy, stage }: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery');
  const { formatDate, localize } = useFormatters();
  const navigation = useNavigation();
  const { summary } = useStageText(stage);
  return (
    <ListRow
      {...STAGE_STYLES[stage.code]}
      title={remedy ? localize(remedy.decision) : t('refusals.unknownKind')}
      subtitle={`${summary} · ${t('refusals.decidedOn', { date: formatDate(refusal.decisionDate, 'short') })}`}
      onPress={() => navigation.navigate('Refusal', { refusalId: refusal.id })}
    />
  );
}
