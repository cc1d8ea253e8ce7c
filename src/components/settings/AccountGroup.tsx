import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useDeleteAccount, useExportData, useSignOut } from '@/hooks/settings/useAccountActions';

function getActionProps({ run, isPending }: ReturnType<typeof useSignOut>): {
  onPress: () => void;
  trailing: ReactNode;
} {
  return { onPress: run, trailing: isPending && <Spinner /> };
}

export function AccountGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const exportData = useExportData();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <ListGroup title={t('groups.account')}>
      <ListRow
        icon="download"
        title={t('rows.export')}
        subtitle={t('rows.exportHint')}
        {...getActionProps(exportData)}
      />
      <ListRow icon="log-out" title={t('rows.signOut')} {...getActionProps(signOut)} />
      <ListRow
        icon="trash"
        title={t('rows.deleteAccount')}
        isDestructive
        {...getActionProps(deleteAccount)}
      />
    </ListGroup>
  );
}
