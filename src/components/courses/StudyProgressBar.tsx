import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { SubjectWorkload } from '@/hooks/courses/useWorkloads';
import { getSubjectColor } from '@/theme/color';

interface StudyProgressBarProps {
  workload: SubjectWorkload;
  height?: number;
}

export function StudyProgressBar({
  workload: { subject, studiedHours, totalHours },
  height,
}: StudyProgressBarProps): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <ProgressBar
      progress={studiedHours / totalHours}
      label={t('studyProgress', { name: subject.name, studied: Math.round(studiedHours), total: totalHours })}
      color={getSubjectColor(subject.colorIndex)}
      height={height}
    />
  );
}
