import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { isDeadlineReminder, type PlannedReminder } from '@/domain/reminders/reminder';
import { useDeadlines } from '@/hooks/deadlines/useDeadlines';

import { DeadlineRow } from './DeadlineRow';

/** The next deadline that applies to the student, with any other that falls on the same day, unless a banner shows it. */
export function NextDeadlineRow({ banners }: { banners: PlannedReminder[] }): ReactNode {
  const navigation = useNavigation();
  const deadlines = useDeadlines().filter(({ isApplicable }) => isApplicable);
  const nextDeadlines = deadlines.filter(
    ({ code, date }) =>
      date === deadlines[0]?.date && !banners.some((banner) => isDeadlineReminder(banner, code)),
  );
  if (nextDeadlines.length === 0) return null;
  return (
    <ListGroup>
      {nextDeadlines.map((deadline) => (
        <DeadlineRow
          key={deadline.code}
          deadline={deadline}
          onPress={() => navigation.navigate('Deadlines')}
        />
      ))}
    </ListGroup>
  );
}
