import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { addPlainDays, parsePlainDate, toPlainDate, type PlainDate } from '../calendar/plainDate';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  firstDate: PlainDate;
  lastDate: PlainDate;
}

export interface Period extends DateRange {
  kind: PeriodKind;
}

const CALENDAR_UNITS = {
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
  year: { getStart: startOfYear, add: addYears },
};

/** The period that holds `date`, moved by `offset` periods. A week starts on Monday. */
export function getPeriod(kind: PeriodKind, date: PlainDate, offset = 0): Period {
  const { getStart, add } = CALENDAR_UNITS[kind];
  const start = add(getStart(parsePlainDate(date)), offset);
  return { kind, firstDate: toPlainDate(start), lastDate: addPlainDays(toPlainDate(add(start, 1)), -1) };
}
