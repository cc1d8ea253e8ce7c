import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { KpiRow } from '@/components/ui/KpiRow';
import { Text } from '@/components/ui/Text';
import type { Subject } from '@/domain/records';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useComputeWorkload } from '@/hooks/courses/useWorkloads';

import { StudyProgressBar } from './StudyProgressBar';

export function WorkloadCard({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation('courses');
  const { formatDate, formatNumber } = useFormatters();
  const workload = useComputeWorkload()(subject);
  const { state, totalHours, studiedHours, remainingHours, weeklyHours, daysToExam } = workload;
  const createKpi = (hours: number, label: string): { value: string; label: string } => ({
    value: t('hours', { hours: formatNumber(hours < 10 ? hours : Math.round(hours)) }),
    label,
  });
  const kpis = [createKpi(totalHours, t('subject.total')), createKpi(studiedHours, t('subject.studied'))];
  if (state === 'scheduled') kpis.push(createKpi(Math.round(weeklyHours), t('subject.weekly')));
  else if (state !== 'closed') kpis.push(createKpi(remainingHours, t('subject.remaining')));

  return (
    <Card>
      <View className="flex-row gap-2">
        <Icon name="calendar-clear-outline" size={19} color="link" />
        <Text weight="medium" className="flex-1">
          {t(`subject.state.${state}`, {
            count: daysToExam ?? 0,
            date: subject.examDate && formatDate(subject.examDate, 'dayMonth'),
          })}
        </Text>
      </View>
      <KpiRow items={kpis} />
      <StudyProgressBar workload={workload} />
      <Text variant="caption" color="onSurfaceVariant">
        {t('subject.formula', { hours: formatNumber(totalHours / subject.credits) })}
      </Text>
    </Card>
  );
}
