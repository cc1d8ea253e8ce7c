import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { EntryDifference } from '@/domain/rules/differences';
import { getSection, SECTION_GROUPS, type SectionName } from '@/domain/rules/sections';

import { SECTION_STYLES } from './sectionStyles';

interface SectionGroupProps {
  group: keyof typeof SECTION_GROUPS;
  differences: EntryDifference[];
}

export function SectionGroup({ group, differences }: SectionGroupProps): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  function openSection(section: SectionName): void {
    if (getSection(section).keyName === null)
      navigation.navigate('RuleEntry', { section, entryKey: section });
    else navigation.navigate('RuleSection', { section });
  }

  return (
    <ListGroup title={t(`groups.${group}`)}>
      {SECTION_GROUPS[group].map((section) => {
        const count = differences.filter((difference) => difference.section === section).length;
        return (
          <ListRow
            key={section}
            {...SECTION_STYLES[section]}
            title={t(`sections.${section}.title`)}
            subtitle={count > 0 ? t('home.changeCount', { count }) : t(`sections.${section}.subtitle`)}
            trailing={count > 0 ? <Badge label={String(count)} icon="pencil" tone="atRisk" /> : undefined}
            onPress={() => openSection(section)}
          />
        );
      })}
    </ListGroup>
  );
}
