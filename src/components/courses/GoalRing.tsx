import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useWeekFocusedMinutes } from '@/hooks/statistics/useWeekFocusedMinutes';

interface GoalRingProps {
  targetHours: number;
  isLarge?: boolean;
}

/** This week's study time against the weekly target. */
export function GoalRing({ targetHours, isLarge = false }: GoalRingProps): ReactNode {
  const { t } = useTranslation('courses');
  const { formatDuration } = useFormatters();
  const { fills } = useTheme();
  const minuteCount = useWeekFocusedMinutes();
  const progress = minuteCount / 60 / targetHours;
  return (
    <ProgressRing
      progress={progress}
      size={isLarge ? 196 : 64}
      strokeWidth={isLarge ? 16 : 6}
      color={progress >= 1 ? fills.eligible : undefined}
      label={t('week.ring', { studied: formatDuration(minuteCount), target: targetHours })}
    >
      {isLarge ? (
        <>
          <Text variant="display">{formatDuration(minuteCount)}</Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
            className="max-w-36 text-center"
          >
            {t('target.thisWeek', { target: targetHours })}
          </Text>
        </>
      ) : (
        <Text weight="semibold" maxFontSizeMultiplier={1}>
          {t('hours', { hours: Math.floor(minuteCount / 60) })}
        </Text>
      )}
    </ProgressRing>
  );
}
