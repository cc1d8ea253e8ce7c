import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import type { Priority } from '@/domain/planning/priorities';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useStartSession } from '@/hooks/courses/useStartSession';

const COLLAPSED_COUNT = 3;

function PriorityRow({ priority, rank }: { priority: Priority; rank: number }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const hasLargeText = useHasLargeText();
  const startSession = useStartSession();
  const { subject, reason, daysToExam } = priority;

  function describeExam(): string {
    if (daysToExam === null) return t('exam.undated');
    return daysToExam === 0 ? t('exam.isToday') : t('exam.in', { count: daysToExam });
  }
  const cause =
    reason === 'other' ? t('common:credits', { count: subject.credits }) : t(`priorities.reason.${reason}`);
  const explanation = `${cause} · ${describeExam()}`;

  return (
    <Pressable
      role="button"
      aria-label={`${t('priorities.start', { name: subject.name })}. ${explanation}`}
      onPress={() => startSession(subject.id)}
      className="min-h-11 flex-row items-center gap-2.5 py-1 active:opacity-60"
    >
      {!hasLargeText && (
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1}>
            {rank}
          </Text>
        </View>
      )}
      <RowText title={hasLargeText ? `${rank}. ${subject.name}` : subject.name} subtitle={explanation} />
      <Icon name="play-circle" size={28} color="link" />
    </Pressable>
  );
}

export function PriorityList({ priorities }: { priorities: Priority[] }): ReactNode {
  const { t } = useTranslation('courses');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPriorities = isExpanded ? priorities : priorities.slice(0, COLLAPSED_COUNT);
  return (
    <View role="group" aria-label={t('priorities.title')}>
      {shownPriorities.map((priority, index) => (
        <PriorityRow key={priority.subject.id} priority={priority} rank={index + 1} />
      ))}
      {priorities.length > COLLAPSED_COUNT && (
        <Button
          variant="ghost"
          label={
            isExpanded ? t('priorities.showFewer') : t('priorities.showAll', { count: priorities.length })
          }
          className="-mb-4"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
