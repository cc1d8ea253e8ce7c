import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSyncSummary } from '@/hooks/settings/useSyncSummary';

import { SyncStatusRow } from './SyncStatusRow';

export function SyncStatusPanel(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const { syncClient } = useAccount();
  const { state, isSyncing, lastSyncedAt } = useSyncSummary();
  return (
    <ListGroup>
      <SyncStatusRow />
      <View className="gap-3 px-4 pb-3">
        <Text color="onSurfaceVariant">{t(`sync.state.${state}.message`)}</Text>
        <Button
          label={t('sync.now')}
          icon="sync"
          isLoading={isSyncing}
          onPress={() => void syncClient.refresh()}
        />
        {lastSyncedAt !== null && (
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {t('sync.lastSyncedAt', { date: formatDate(lastSyncedAt, 'dateTime') })}
          </Text>
        )}
      </View>
    </ListGroup>
  );
}
