import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGroup } from '@/components/settings/AccountGroup';
import { DisplayGroup } from '@/components/settings/DisplayGroup';
import { HelpGroup, MaintainerGroup, StudiesGroup } from '@/components/settings/NavigationGroups';
import { SyncNotices } from '@/components/settings/SyncNotices';
import { SyncStatusRow } from '@/components/settings/SyncStatusRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountContext';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow icon="person" title={user.email} subtitle={t(`role.${user.role}`)} />
        <SyncStatusRow onPress={() => navigation.navigate('FlaggedChanges')} />
      </ListGroup>
      <SyncNotices />
      {user.role === 'maintainer' && <MaintainerGroup />}
      <StudiesGroup />
      <DisplayGroup />
      <HelpGroup />
      <AccountGroup />
    </Screen>
  );
}
