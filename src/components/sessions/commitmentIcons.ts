import type { IconName } from '@/components/ui/Icon';
import type { Commitment } from '@/domain/sessions/runningSession';

export const COMMITMENT_ICONS: Record<Commitment, IconName> = {
  flexible: 'leaf',
  committed: 'flag',
  strict: 'lock-closed',
};
