import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { addPlainDays, countDaysBetween } from '@/domain/calendar/plainDate';
import { getPeriod } from '@/domain/statistics/period';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';

import { AxisLabel, ColumnAxis } from './AxisLabel';
import type { HeatmapProps } from './heatmap';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export function MonthHeatmap({ cells, selectedIndex, onSelect }: HeatmapProps): ReactNode {
  const { formatDate } = useFormatters();
  const { formatEntry } = useChartLabels();
  const firstDate = cells[0]!.date;
  const monday = getPeriod('week', firstDate).firstDate;
  const leadingDayCount = countDaysBetween(monday, firstDate);
  const weekCount = Math.ceil((leadingDayCount + cells.length) / daysInWeek);

  function renderCell(index: number): ReactNode {
    const cell = cells[index];
    if (!cell) return <View key={index} className="flex-1" />;
    const isSelected = index === selectedIndex;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={formatEntry(formatDate(cell.date, 'dayMonth'), cell.minuteCount)}
        onPress={() => onSelect(isSelected ? null : index)}
        className="h-11 flex-1 active:opacity-60"
      >
        <View
          className={`m-0.5 flex-1 items-center justify-center rounded-xl border-2 ${isSelected ? 'border-onSurface' : 'border-transparent'}`}
          style={{ backgroundColor: cell.fill }}
        >
          <AxisLabel color={cell.textColor} isActive={cell.minuteCount > 0}>
            {String(index + 1)}
          </AxisLabel>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <ColumnAxis
        labels={WEEKDAY_INDEXES.map((index) => formatDate(addPlainDays(monday, index), 'weekdayInitial'))}
      />
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {WEEKDAY_INDEXES.map((index) => renderCell(weekIndex * daysInWeek + index - leadingDayCount))}
        </View>
      ))}
    </View>
  );
}
