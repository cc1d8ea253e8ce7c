import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTile } from '@/components/deadlines/DateTile';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { toPlainDate } from '@/domain/calendar/plainDate';
import type { SectionName } from '@/domain/rules/sections';
import { toText, type RuleEntry } from '@/domain/rules/values';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';

import { SECTION_STYLES } from './sectionStyles';

/** A deadline recurs every year, and its tile shows no year. */
const NON_LEAP_YEAR = 2027;

/** Leads an entry's row. */
export function EntryMarker({ section, entry }: { section: SectionName; entry: RuleEntry }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (section === 'deadlines') {
    return (
      <DateTile date={toPlainDate(new Date(NON_LEAP_YEAR, Number(entry.month) - 1, Number(entry.day)))} />
    );
  }
  if (hasLargeText || section === 'parameters') return null;
  if (section === 'milestones') {
    return (
      <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-background">
        <Text weight="semibold" color="link">
          {toText(entry.afterEnrolments)}
        </Text>
      </View>
    );
  }
  if (section === 'sources' && entry.verifiedOn === null) return <IconTile name="eye-off" tone="atRisk" />;
  return <IconTile name={SECTION_STYLES[section].icon} tone={SECTION_STYLES[section].tone} />;
}
