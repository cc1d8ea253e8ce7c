import type { IconName } from '@/components/ui/Icon';
import type { ReportKind, ReportStatus } from '@/domain/reports/report';
import type { Tone } from '@/theme/tokens';

export type DisplayedStatus = ReportStatus | 'waiting' | 'refused';

interface Style {
  icon: IconName;
  tone: Tone;
}

export const KIND_STYLES: Record<ReportKind, Style> = {
  error: { icon: 'flag', tone: 'atRisk' },
  question: { icon: 'help-circle', tone: 'incomplete' },
};

export const STATUS_STYLES: Record<DisplayedStatus, Style> = {
  waiting: { icon: 'time', tone: 'atRisk' },
  refused: { icon: 'alert-circle', tone: 'notEligible' },
  open: { icon: 'paper-plane', tone: 'incomplete' },
  answered: { icon: 'checkmark-circle', tone: 'eligible' },
  closed: { icon: 'archive', tone: 'link' },
};
