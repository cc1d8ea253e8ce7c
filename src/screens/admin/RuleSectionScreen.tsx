import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/admin/EntryList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getSection, listEntries, type SectionName } from '@/domain/rules/sections';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useRuleWording } from '@/hooks/admin/useRuleWording';

export function RuleSectionScreen({ route }: StaticScreenProps<{ section: SectionName }>): ReactNode {
  const { section } = route.params;
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { draft, differences } = useRuleDraft();
  const wording = useRuleWording(draft.content);
  const { isClosed, maxCount } = getSection(section);
  const entries = listEntries(draft.content, section);
  const isFull = entries.length >= maxCount;

  const addButton = (
    <Button
      icon="add"
      label={isFull ? t('section.full', { maxCount }) : wording.getListLabel(section, 'add')}
      isDisabled={isFull}
      onPress={() => navigation.navigate('RuleEntry', { section })}
    />
  );

  return (
    <Screen title={t(`sections.${section}.title`)} footer={!isClosed && addButton}>
      <Text color="onSurfaceVariant" className="px-1">
        {t(`sections.${section}.help`)}
      </Text>
      {entries.length === 0 && (
        <EmptyState
          illustration="decree"
          title={t('section.emptyTitle')}
          message={t('section.emptyMessage')}
        />
      )}
      <EntryList section={section} entries={entries} differences={differences} wording={wording} />
    </Screen>
  );
}
