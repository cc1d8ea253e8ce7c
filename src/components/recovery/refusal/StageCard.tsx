import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useStageText } from '@/hooks/recovery/useStageText';

import { StageActions } from './StageActions';
import { STAGE_STYLES } from './stageStyles';

export function StageCard(tracked: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery');
  const { badge, title, message, remainingDayCount } = useStageText(tracked.stage);
  const style = STAGE_STYLES[tracked.stage.code];
  return (
    <Card tone={style.tone}>
      <View className="items-center gap-2">
        <Badge label={badge} size="large" {...style} />
        {remainingDayCount === 0 && <Text variant="display">{t('refusals.lastDay')}</Text>}
        {remainingDayCount !== null && remainingDayCount > 0 && (
          <View accessible className="items-center">
            <Text variant="figure">{remainingDayCount}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('refusals.daysLeft', { count: remainingDayCount })}
            </Text>
          </View>
        )}
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      </View>
      <StageActions {...tracked} />
    </Card>
  );
}
