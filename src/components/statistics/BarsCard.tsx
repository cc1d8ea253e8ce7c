import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/domain/input/text';
import type { Bucket } from '@/domain/statistics/computeStatistics';
import type { Pace } from '@/domain/statistics/pace';
import type { PeriodKind } from '@/domain/statistics/period';
import { getAxisMaximum } from '@/domain/statistics/scale';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';
import type { SubjectSeries } from '@/hooks/statistics/useSubjectSeries';

import { AxisLabel, ColumnAxis } from './AxisLabel';
import { ColumnChart } from './ColumnChart';
import { Headline } from './Headline';
import { LegendRow } from './LegendRow';
import { SelectionRow } from './SelectionRow';

const CHART_HEIGHT = 136;
const TICK_RATIOS = [1, 0.5, 0];

interface BarsCardProps {
  kind: PeriodKind;
  bars: Bucket[];
  series: SubjectSeries[];
  pace: Pace;
}

function ValueAxis({ maximum }: { maximum: number }): ReactNode {
  const { formatDuration } = useFormatters();
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 justify-between" style={{ height: CHART_HEIGHT }}>
      {TICK_RATIOS.map((ratio) => (
        <View key={ratio} className="mr-12 h-px bg-outline">
          <View className="absolute -right-14 -top-2 w-14 pl-2">
            <AxisLabel>{ratio > 0 ? formatDuration(maximum * ratio) : '0'}</AxisLabel>
          </View>
        </View>
      ))}
    </View>
  );
}

function BarBreakdown({ bar, series }: { bar: Bucket; series: SubjectSeries[] }): ReactNode {
  const { formatDuration } = useFormatters();
  return series.map((subject, index) => {
    const minuteCount = bar.subjectMinutes[index];
    return minuteCount ? (
      <LegendRow key={subject.key} subject={subject} value={formatDuration(minuteCount)} />
    ) : null;
  });
}

export function BarsCard({ kind, bars, series, pace }: BarsCardProps): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatDate, formatDuration } = useFormatters();
  const { formatEntry } = useChartLabels();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const maximum = getAxisMaximum(Math.max(...bars.map(({ minuteCount }) => minuteCount)));
  const currentBarDate = kind === 'year' ? `${today.slice(0, 7)}-01` : today;

  const formatTitle = ({ date }: Bucket): string =>
    capitalizeText(formatDate(date, kind === 'year' ? 'monthYear' : 'weekday'));
  function formatTick({ date }: Bucket, index: number): string | null {
    if (kind === 'month') return index % 7 === 0 ? String(index + 1) : null;
    return formatDate(date, kind === 'week' ? 'weekdayInitial' : 'monthInitial');
  }
  const columns = bars.map((bar) => ({
    label: formatEntry(formatTitle(bar), bar.minuteCount),
    segments: series.map(({ color }, index) => ({ color, value: bar.subjectMinutes[index] ?? 0 })),
  }));

  return (
    <Card>
      <Headline value={formatDuration(pace.dailyMinutes)} unit={t('bars.perDay')} />
      <View className="mt-1">
        <ValueAxis maximum={maximum} />
        <View className="mr-12">
          <ColumnChart
            columns={columns}
            maximum={maximum}
            height={CHART_HEIGHT}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          >
            <ColumnAxis
              labels={bars.map(formatTick)}
              activeIndex={selectedIndex ?? bars.findIndex(({ date }) => date === currentBarDate)}
            />
          </ColumnChart>
        </View>
      </View>
      {selectedBar && selectedIndex !== null ? (
        <>
          <SelectionRow
            title={formatTitle(selectedBar)}
            minuteCount={selectedBar.minuteCount}
            index={selectedIndex}
            itemCount={bars.length}
            onSelect={setSelectedIndex}
          />
          <BarBreakdown bar={selectedBar} series={series} />
        </>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {t('bars.hint', { count: pace.dayCount })}
        </Text>
      )}
    </Card>
  );
}
