import type { IconName } from '@/components/ui/Icon';
import type { VerdictStatus } from '@/domain/eligibility';
import type { Tone } from '@/theme/tokens';

export const STATUS_STYLES: Record<VerdictStatus, { tone: Tone; icon: IconName }> = {
  eligible: { tone: 'eligible', icon: 'checkmark-circle' },
  at_risk: { tone: 'atRisk', icon: 'alert-circle' },
  not_eligible: { tone: 'notEligible', icon: 'close-circle' },
  incomplete: { tone: 'incomplete', icon: 'help-circle' },
};
