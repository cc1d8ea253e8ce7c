import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { capitalizeText } from '@/domain/input/text';
import type { Bucket } from '@/domain/statistics/computeStatistics';
import { listIntensityLevels } from '@/domain/statistics/scale';
import { useFormatters } from '@/hooks/app/useFormatters';

import { getHeatmapScale } from './heatmap';
import { Headline } from './Headline';
import { MonthHeatmap } from './MonthHeatmap';
import { SelectionRow } from './SelectionRow';
import { YearHeatmap } from './YearHeatmap';

export function HeatmapCard({ kind, days }: { kind: 'month' | 'year'; days: Bucket[] }): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatDate, formatDuration } = useFormatters();
  const scale = getHeatmapScale(useTheme());
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const bestDay = days.reduce((best, day) => (day.minuteCount > best.minuteCount ? day : best));
  const studyDayCount = days.filter(({ minuteCount }) => minuteCount > 0).length;
  const levels = listIntensityLevels(days.map(({ minuteCount }) => minuteCount));
  const cells = days.map(({ date, minuteCount }, index) => ({
    date,
    minuteCount,
    ...scale[levels[index]!]!,
  }));
  const Heatmap = kind === 'month' ? MonthHeatmap : YearHeatmap;

  return (
    <Card>
      <Headline value={String(studyDayCount)} unit={t('heatmap.studyDays', { count: studyDayCount })} />
      <Heatmap cells={cells} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <View aria-hidden className="flex-row items-center justify-end gap-1.5">
        <Text variant="caption" color="onSurfaceVariant">
          {t('heatmap.less')}
        </Text>
        {scale.map(({ fill }) => (
          <ColorDot key={fill} color={fill} />
        ))}
        <Text variant="caption" color="onSurfaceVariant">
          {t('heatmap.more')}
        </Text>
      </View>
      {selectedDay && selectedIndex !== null ? (
        <SelectionRow
          title={capitalizeText(formatDate(selectedDay.date, 'weekday'))}
          minuteCount={selectedDay.minuteCount}
          index={selectedIndex}
          itemCount={days.length}
          onSelect={setSelectedIndex}
        />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {t('heatmap.best', {
            date: formatDate(bestDay.date, 'weekday'),
            duration: formatDuration(bestDay.minuteCount),
          })}
        </Text>
      )}
    </Card>
  );
}
