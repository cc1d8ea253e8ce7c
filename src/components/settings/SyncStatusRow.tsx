import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSyncSummary } from '@/hooks/settings/useSyncSummary';

const APPEARANCES = {
  saved: { icon: 'cloud-done', tone: 'eligible' },
  savedExceptFlagged: { icon: 'cloud-done', tone: 'incomplete' },
  waiting: { icon: 'cloud-upload', tone: 'incomplete' },
  offline: { icon: 'cloud-offline', tone: 'incomplete' },
  server: { icon: 'cloud-offline', tone: 'atRisk' },
  recordLimit: { icon: 'alert-circle', tone: 'atRisk' },
  device: { icon: 'alert-circle', tone: 'notEligible' },
} as const;

export function SyncStatusRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { state, pendingCount } = useSyncSummary();
  const subtitle = pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t('sync.nothingPending');
  return (
    <ListRow
      {...APPEARANCES[state]}
      title={t(`sync.state.${state}.title`)}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
