import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useFlaggedRecordCount } from '@/hooks/settings/useFlaggedRecords';
import { isAppUpdateRequired } from '@/services/sync/ruleSet';

import { UnreadableValuesNotice } from './UnreadableValuesNotice';

/** Warns when the verdict may rest on outdated rules or on missing data. Usually renders nothing. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { localValues } = useAccount();
  const isUpdateRequired = useSyncExternalStore(localValues.subscribe, () =>
    isAppUpdateRequired(localValues),
  );
  const flaggedCount = useFlaggedRecordCount();

  return (
    <>
      {isUpdateRequired && (
        <Notice
          icon="arrow-up-circle"
          tone="atRisk"
          title={t('update.title')}
          message={t('update.message')}
        />
      )}
      <UnreadableValuesNotice />
      {flaggedCount > 0 && (
        <ListGroup>
          <ListRow
            icon="flag"
            tone="atRisk"
            title={t('flagged.count', { count: flaggedCount })}
            subtitle={t('flagged.hint')}
            onPress={() => navigation.navigate('FlaggedChanges')}
          />
        </ListGroup>
      )}
    </>
  );
}
