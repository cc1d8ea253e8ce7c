import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { SubjectWorkload } from '@/hooks/courses/useWorkloads';
import { getSubjectColor } from '@/theme/color';

import { StudyProgressBar } from './StudyProgressBar';
import { SubjectBadge } from './SubjectBadge';

interface SubjectTileProps extends SubjectWorkload {
  openTodoCount: number;
  isRequired: boolean;
}

/** Memoised on the fields of its workload, so that a change to one subject renders one tile. */
export const SubjectTile = memo(function SubjectTile({
  openTodoCount,
  isRequired,
  ...workload
}: SubjectTileProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { subject, state, totalHours, weeklyHours } = workload;
  const isOpen = state !== 'closed';

  const details = [
    t('common:credits', { count: subject.credits }),
    isOpen && t('hours', { hours: totalHours }),
    state === 'scheduled' && t('weeklyHours', { hours: Math.round(weeklyHours) }),
    openTodoCount > 0 && t('todoCount', { count: openTodoCount }),
  ];
  const examLabels = {
    scheduled: subject.examDate && formatDate(subject.examDate, 'short'),
    exam_today: t('exam.today'),
    exam_past: t('exam.past'),
    no_date: t('exam.none'),
    closed: null,
  };

  return (
    <Tile className="gap-1" onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <ColorDot color={getSubjectColor(subject.colorIndex)} />
        <Text weight="semibold" className="min-w-36 flex-1">
          {subject.name}
        </Text>
        <SubjectBadge subject={subject} isRequired={isRequired} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="onSurfaceVariant" className="shrink">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="caption"
          color={state === 'exam_today' || state === 'exam_past' ? 'link' : 'onSurfaceVariant'}
        >
          {examLabels[state]}
        </Text>
      </View>
      {isOpen && (
        <View className="pt-1">
          <StudyProgressBar workload={workload} height={6} />
        </View>
      )}
    </Tile>
  );
});
