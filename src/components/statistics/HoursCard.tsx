import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';

import { ColumnAxis } from './AxisLabel';
import { ColumnChart } from './ColumnChart';
import { Headline } from './Headline';
import { SelectionRow } from './SelectionRow';

const STRIP_HEIGHT = 64;
const TICK_INTERVAL_HOURS = 6;
/** The height of an hour without focus, as a share of the strip. */
const BASELINE_RATIO = 0.06;

export function HoursCard({
  hourMinutes,
  focusHour,
}: {
  hourMinutes: number[];
  focusHour: number;
}): ReactNode {
  const { t } = useTranslation('statistics');
  const { colors, fills } = useTheme();
  const { formatDuration } = useFormatters();
  const { formatEntry, formatHourRange } = useChartLabels();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
  const maximum = Math.max(1, ...hourMinutes);

  const columns = hourMinutes.map((minuteCount, hour) => {
    const color = hour === focusHour ? fills.atRisk : fills.link;
    return {
      label: formatEntry(formatHourRange(hour), minuteCount),
      segments: [
        {
          value: Math.max(minuteCount / maximum, BASELINE_RATIO),
          color: minuteCount > 0 ? color : colors.track,
        },
      ],
    };
  });

  return (
    <Card>
      <Headline value={formatHourRange(focusHour)} unit={t('kpis.focusHour')} />
      <ColumnChart
        columns={columns}
        maximum={1}
        height={STRIP_HEIGHT}
        selectedIndex={selectedHour}
        onSelect={setSelectedHour}
      >
        <ColumnAxis
          labels={hourMinutes.map((_, hour) =>
            hour % TICK_INTERVAL_HOURS === 0 ? t('hour', { hour }) : null,
          )}
        />
      </ColumnChart>
      {selectedHour === null ? (
        <Text variant="caption" color="onSurfaceVariant">
          {t('hours.best', { duration: formatDuration(hourMinutes[focusHour] ?? 0) })}
        </Text>
      ) : (
        <SelectionRow
          title={formatHourRange(selectedHour)}
          minuteCount={hourMinutes[selectedHour] ?? 0}
          index={selectedHour}
          itemCount={hourMinutes.length}
          onSelect={setSelectedHour}
        />
      )}
    </Card>
  );
}
