import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTile } from '@/components/deadlines/DateTile';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { SectionName } from '@/domain/rules/sections';
import { toText, type RuleEntry } from '@/domain/rules/values';
import { getSampleDate } from '@/domain/rules/wording';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';

import { SECTION_STYLES } from './sectionStyles';

/** Leads an entry's row. */
export function EntryMarker({ section, entry }: { section: SectionName; entry: RuleEntry }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (hasLargeText || section === 'parameters') return null;
  if (section === 'deadlines') return <DateTile date={getSampleDate(entry)} />;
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
