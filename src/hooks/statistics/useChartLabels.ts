import { useTranslation } from 'react-i18next';

import { capitalizeText } from '@/domain/input/text';
import type { Period } from '@/domain/statistics/period';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';

interface ChartLabels {
  /** Formats a share, where 1 is 100%. Only a whole share reads 100%. */
  formatPercent: (share: number) => string;
  formatEntry: (name: string, minuteCount: number) => string;
  formatHourRange: (startHour: number) => string;
  formatPeriod: (period: Period) => string;
}

export function useChartLabels(): ChartLabels {
  const { t } = useTranslation('statistics');
  const { formatDate, formatDuration } = useFormatters();
  const today = useToday();
  return {
    formatPercent: (share) =>
      t('percent', { percent: Math.min(Math.round(share * 100), share < 1 ? 99 : Infinity) }),
    formatEntry: (name, minuteCount) => t('entry', { name, duration: formatDuration(minuteCount) }),
    formatHourRange: (start) => t('hourRange', { start, end: start + 1 }),
    formatPeriod({ kind, firstDate, lastDate }) {
      if (kind === 'year') return firstDate.slice(0, 4);
      if (kind === 'month') return capitalizeText(formatDate(firstDate, 'monthYear'));
      const isCurrentYear = lastDate.slice(0, 4) === today.slice(0, 4);
      return `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, isCurrentYear ? 'short' : 'medium')}`;
    },
  };
}
