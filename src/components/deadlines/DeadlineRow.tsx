import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { countDaysBetween } from '@/domain/calendar/plainDate';
import type { UpcomingDeadline } from '@/domain/deadlines/deadlines';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useToday } from '@/hooks/calendar/useToday';

import { DateTile } from './DateTile';

export function DeadlineRow({
  deadline,
  onPress,
}: {
  deadline: UpcomingDeadline;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation('deadlines');
  const { localize, formatDate } = useFormatters();
  const hasLargeText = useHasLargeText();
  const count = countDaysBetween(useToday(), deadline.date);
  const countdown = count === 0 ? t('today') : t('inDays', { count });
  const detail = deadline.isApplicable ? countdown : t(`audience.${deadline.audience}`);
  return (
    <ListRow
      leading={!hasLargeText && <DateTile date={deadline.date} />}
      title={localize(deadline.title)}
      subtitle={hasLargeText ? `${formatDate(deadline.date, 'short')} · ${detail}` : detail}
      onPress={onPress}
    />
  );
}
