import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { isSameEntry, type EntryDifference } from '@/domain/rules/differences';
import { getEntryKey, type SectionName } from '@/domain/rules/sections';
import type { RuleEntry } from '@/domain/rules/values';
import type { RuleWording } from '@/domain/rules/wording';

import { EntryMarker } from './EntryMarker';
import { DIFFERENCE_TONES } from './sectionStyles';

interface EntryListProps {
  section: SectionName;
  entries: RuleEntry[];
  differences: EntryDifference[];
  wording: RuleWording;
}

/** Milestones are grouped by programme. The other sections are one group. */
export function EntryList({ section, entries, differences, wording }: EntryListProps): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  function getGroupTitle(entry: RuleEntry): string | undefined {
    return section === 'milestones' ? wording.getProgrammeTitle(entry) : undefined;
  }

  function renderEntry(entry: RuleEntry): ReactNode {
    const reference = { section, entryKey: getEntryKey(section, entry) };
    const kind = differences.find((difference) => isSameEntry(difference, reference))?.kind;
    const figure = wording.formatNumber(entry.value);
    const trailing = (
      <View className="max-w-[45%] items-end gap-1">
        {figure !== '' && (
          <Text variant="heading" color="link">
            {figure}
          </Text>
        )}
        {kind && <Badge label={t(`differenceKinds.${kind}`)} tone={DIFFERENCE_TONES[kind]} />}
      </View>
    );
    return (
      <ListRow
        key={reference.entryKey}
        leading={<EntryMarker section={section} entry={entry} />}
        title={wording.getEntryTitle(section, entry)}
        subtitle={wording.getEntrySummary(section, entry) || undefined}
        trailing={figure || kind ? trailing : undefined}
        onPress={() => navigation.navigate('RuleEntry', reference)}
      />
    );
  }

  return [...new Set(entries.map(getGroupTitle))].map((title) => (
    <ListGroup key={title ?? section} title={title}>
      {entries.filter((entry) => getGroupTitle(entry) === title).map(renderEntry)}
    </ListGroup>
  ));
}
