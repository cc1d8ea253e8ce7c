import { useTranslation } from 'react-i18next';

import { useTheme } from '@/contexts/ThemeContext';
import type { SubjectTotal } from '@/domain/statistics/computeStatistics';
import { assignSubjectColors } from '@/domain/statistics/subjectSplit';
import { useRecords } from '@/hooks/records/useRecords';
import { getSubjectColor } from '@/theme/color';
import { SUBJECT_COLORS } from '@/theme/tokens';

export interface SubjectSeries {
  key: string;
  name: string;
  color: string;
  minuteCount: number;
}

/** The name and colour under which each of `totals` is charted, in the same order. */
export function useSubjectSeries(totals: readonly SubjectTotal[]): SubjectSeries[] {
  const { t } = useTranslation('statistics');
  const { colors } = useTheme();
  return assignSubjectColors(totals, useRecords('subject'), SUBJECT_COLORS.length).map((share) => ({
    key: share.subjectId ?? 'none',
    name: share.subjectName ?? t('noSubject'),
    color: share.colorIndex === null ? colors.onSurfaceVariant : getSubjectColor(share.colorIndex),
    minuteCount: share.minuteCount,
  }));
}
