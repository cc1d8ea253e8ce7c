import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { SessionArtwork } from '@/components/artwork/SessionArtwork';
import { KpiRow } from '@/components/ui/KpiRow';
import { Text } from '@/components/ui/Text';
import type { StudySession } from '@/domain/records';
import { getCompletionThresholdMin, getPlannedWorkMin } from '@/domain/sessions/rhythm';
import { useFormatters } from '@/hooks/app/useFormatters';
import { MOTION_DURATION_MS } from '@/theme/tokens';

interface SessionResultProps {
  session: StudySession;
  hasLeftApp: boolean;
  artworkSize: number;
}

export function SessionResult({ session, hasLeftApp, artworkSize }: SessionResultProps): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  const { theme, styleCode, focusedMin, tasks } = session;
  const isCompleted = session.status === 'completed';
  const progress = focusedMin / getPlannedWorkMin(session);
  const abandonedMessage = hasLeftApp
    ? t('summary.leftBody')
    : t('summary.abandonedBody', { threshold: formatDuration(getCompletionThresholdMin(session)) });

  const figures = [
    { value: formatDuration(focusedMin), label: t('summary.focused') },
    {
      value: t('summary.percent', { percent: Math.floor((focusedMin * 100) / getPlannedWorkMin(session)) }),
      label: t('summary.ofPlan'),
    },
  ];
  if (tasks.length > 0) {
    figures.push({
      value: `${tasks.filter((task) => task.done).length}/${tasks.length}`,
      label: t('summary.tasksDone'),
    });
  }

  return (
    <View className="gap-5 pb-2">
      <View className="items-center gap-1">
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
          {isCompleted ? (
            <ArtworkThumbnail theme={theme} styleCode={styleCode} size={artworkSize} />
          ) : (
            <SessionArtwork theme={theme} styleCode={styleCode} size={artworkSize} progress={progress} />
          )}
        </Animated.View>
        <Text variant="display" role="heading" className="text-center">
          {t(isCompleted ? 'summary.completedTitle' : 'summary.abandonedTitle')}
        </Text>
        <Text color="onSurfaceVariant" className="px-4 text-center">
          {isCompleted ? t(`summary.completedBody.${theme}`) : abandonedMessage}
        </Text>
      </View>
      <KpiRow items={figures} />
    </View>
  );
}
