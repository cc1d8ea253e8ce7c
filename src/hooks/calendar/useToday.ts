import { toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';

import { useClockValue } from './useClockValue';

export function useToday(): PlainDate {
  return useClockValue(toPlainDate);
}
