import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { VerdictStatus } from '@/domain/eligibility';

import { STATUS_STYLES } from './statusStyles';

interface StatusBadgeProps {
  status: VerdictStatus;
  size?: 'small' | 'large';
}

export function StatusBadge({ status, size = 'large' }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation('verdict');
  return <Badge label={t(`status.${status}`)} size={size} {...STATUS_STYLES[status]} />;
}
