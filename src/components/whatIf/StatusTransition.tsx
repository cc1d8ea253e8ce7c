import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import type { VerdictStatus } from '@/domain/eligibility';

interface StatusTransitionProps {
  current: VerdictStatus;
  /** Null until a grade is entered. */
  projected: VerdictStatus | null;
}

export function StatusTransition({ current, projected }: StatusTransitionProps): ReactNode {
  const { t } = useTranslation(['whatIf', 'verdict']);
  if (projected === null) return <StatusBadge status={current} />;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('transition', {
        current: t(`verdict:status.${current}`),
        projected: t(`verdict:status.${projected}`),
      })}
      className="flex-row flex-wrap items-center justify-center gap-2"
    >
      <StatusBadge status={current} />
      <Icon name="arrow-forward" size={18} color="onSurfaceVariant" />
      <StatusBadge status={projected} />
    </View>
  );
}
