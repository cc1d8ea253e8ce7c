import type { TFunction } from 'i18next';

import type { RecordType, TypedEntity } from '@/domain/records';
import type { Formatters } from '@/i18n/formatters';

/** The content of a record, as lines that let the student recognise it and enter it again. */
export function describeEntity(
  { type, entity }: TypedEntity<RecordType>,
  t: TFunction<'settings'>,
  { formatDate, formatDuration }: Formatters,
): string[] {
  switch (type) {
    case 'year':
      return [
        `${entity.label} · ${entity.programme}`,
        t('content.yearCredits', { count: entity.creditsEarned, enrolled: entity.creditsEnrolled }),
      ];
    case 'subject':
      return [
        entity.name,
        t(`content.subjectStatus.${entity.status}`, { count: entity.credits }),
        ...(entity.examDate ? [t('content.examDate', { date: formatDate(entity.examDate) })] : []),
      ];
    case 'todo':
      return [entity.text];
    case 'simulation':
      return [entity.name];
    case 'session':
      return [
        `${formatDate(entity.startedAt, 'dateTime')} · ${formatDuration(entity.focusedMin)}`,
        ...(entity.subjectName ? [entity.subjectName] : []),
        ...entity.tasks.map((task) => task.text),
      ];
    case 'letter':
      return [entity.body];
    case 'refusal':
      return [t('content.decisionDate', { date: formatDate(entity.decisionDate) })];
    case 'profile':
      return [t('content.weeklyTarget', { hours: entity.weeklyTargetHours })];
    case 'unlock':
      return [formatDate(entity.unlockedAt)];
    case 'verdict':
      return [formatDate(entity.computedAt)];
  }
}
