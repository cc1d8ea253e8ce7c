import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import type { VerdictStatus } from '@/domain/eligibility';

interface StatusTransitionProps {
  fromStatus: VerdictStatus;
  toStatus: VerdictStatus;
}

export function StatusTransition({ fromStatus, toStatus }: StatusTransitionProps): ReactNode {
  const { t } = useTranslation(['admin', 'verdict']);
  const label = t('transition', {
    before: t(`verdict:status.${fromStatus}`),
    after: t(`verdict:status.${toStatus}`),
  });
  return (
    <View accessible role="img" aria-label={label} className="shrink flex-row flex-wrap items-center gap-2">
      <StatusBadge status={fromStatus} size="small" />
      <Icon name="arrow-forward" size={14} color="onSurfaceVariant" />
      <StatusBadge status={toStatus} size="small" />
    </View>
  );
}
