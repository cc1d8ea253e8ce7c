import type { IconName } from '@/components/ui/Icon';
import type { RefusalStageCode } from '@/domain/recovery/refusal';
import type { Tone } from '@/theme/tokens';

export const STAGE_STYLES: Record<RefusalStageCode, { icon: IconName; tone: Tone }> = {
  time_limit_unknown: { icon: 'help-circle', tone: 'atRisk' },
  appeal_due: { icon: 'timer', tone: 'atRisk' },
  appeal_overdue: { icon: 'alert-circle', tone: 'notEligible' },
  appeal_sent: { icon: 'paper-plane', tone: 'incomplete' },
  awaiting_decision: { icon: 'hourglass', tone: 'incomplete' },
  formal_notice_available: { icon: 'megaphone', tone: 'atRisk' },
  awaiting_notice_reply: { icon: 'hourglass', tone: 'incomplete' },
  deemed_accepted: { icon: 'checkmark-circle', tone: 'eligible' },
  accepted: { icon: 'checkmark-circle', tone: 'eligible' },
  rejected: { icon: 'close-circle', tone: 'notEligible' },
};
