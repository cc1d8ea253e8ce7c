import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';

import { parsePlainDate, toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';
import { useFormatters } from '@/hooks/app/useFormatters';

import { Sheet } from './Sheet';

registerTranslation('fr', fr);
registerTranslation('en', enGB);

interface CalendarSheetProps {
  title: string;
  date: PlainDate | null;
  onSelect: (date: PlainDate) => void;
  onClose: () => void;
}

export function CalendarSheet({ title, date, onSelect, onClose }: CalendarSheetProps): ReactNode {
  const { language } = useFormatters();
  return (
    <Sheet isOpen isScrollable={false} title={title} onClose={onClose}>
      <View className="h-[420px] shrink overflow-hidden rounded-tile bg-surface">
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday
          date={date ? parsePlainDate(date) : undefined}
          onChange={(selection) => selection.date && onSelect(toPlainDate(selection.date))}
        />
      </View>
    </Sheet>
  );
}
