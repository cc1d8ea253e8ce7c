import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/hooks/app/useFormatters';

import { AxisLabel } from './AxisLabel';
import type { HeatmapProps } from './heatmap';

const CELL_WIDTH = 9;
const ROW_HEIGHT = 20;
const VIEW_BOX = `0 0 ${31 * CELL_WIDTH} ${ROW_HEIGHT}`;

function traceCell(dayIndex: number): string {
  return `M${dayIndex * CELL_WIDTH + CELL_WIDTH / 2} 6v8`;
}

/** A row for each month. Pressing a row selects its best day, from which the step buttons reach the others. */
export function YearHeatmap({ cells, selectedIndex, onSelect }: HeatmapProps): ReactNode {
  const { t } = useTranslation('statistics');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const monthStartIndexes = cells.flatMap(({ date }, index) => (date.endsWith('-01') ? [index] : []));

  function renderMonth(startIndex: number, monthIndex: number): ReactNode {
    const days = cells.slice(startIndex, monthStartIndexes[monthIndex + 1]);
    const minutes = days.map(({ minuteCount }) => minuteCount);
    const selectedDayIndex = selectedIndex === null ? -1 : selectedIndex - startIndex;
    const isSelected = days[selectedDayIndex] !== undefined;
    const firstDate = days[0]!.date;
    // One path for each colour keeps the native view count far below one for each day.
    const pathByFill = new Map<string, string>();
    days.forEach(({ fill }, index) => pathByFill.set(fill, (pathByFill.get(fill) ?? '') + traceCell(index)));

    return (
      <Pressable
        key={firstDate}
        role="button"
        aria-label={t('heatmap.month', {
          month: formatDate(firstDate, 'monthYear'),
          count: minutes.filter(Boolean).length,
        })}
        onPress={() => onSelect(isSelected ? null : startIndex + minutes.indexOf(Math.max(...minutes)))}
        className="flex-row items-center active:opacity-60"
      >
        <View className="w-11">
          <AxisLabel isActive={isSelected}>{formatDate(firstDate, 'month')}</AxisLabel>
        </View>
        <View className="flex-1">
          <Svg width="100%" height={ROW_HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="none">
            {isSelected && (
              <Path
                d={traceCell(selectedDayIndex)}
                stroke={colors.onSurface}
                strokeWidth={10}
                strokeLinecap="round"
              />
            )}
            {[...pathByFill].map(([fill, d]) => (
              <Path key={fill} d={d} stroke={fill} strokeWidth={7} strokeLinecap="round" />
            ))}
          </Svg>
        </View>
      </Pressable>
    );
  }

  return <View>{monthStartIndexes.map(renderMonth)}</View>;
}
