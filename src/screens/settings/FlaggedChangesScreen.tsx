import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { FlaggedChangeCard } from '@/components/settings/FlaggedChangeCard';
import { SyncStatusPanel } from '@/components/settings/SyncStatusPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFlaggedRecords } from '@/hooks/settings/useFlaggedRecords';
import { getRecordKey } from '@/services/storage/storedRecord';

export function FlaggedChangesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const records = useFlaggedRecords();
  return (
    <Screen title={t('sync.title')} isScrollable={false}>
      <FlatList
        data={records}
        keyExtractor={getRecordKey}
        renderItem={({ item }) => <FlaggedChangeCard record={item} />}
        contentContainerClassName="grow gap-3 px-4 pb-4"
        ListHeaderComponent={
          <>
            <SyncStatusPanel />
            {records.length > 0 && (
              <SectionTitle>{t('flagged.count', { count: records.length })}</SectionTitle>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="inbox"
            title={t('flagged.emptyTitle')}
            message={t('flagged.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
