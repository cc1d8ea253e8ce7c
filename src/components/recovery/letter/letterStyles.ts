import type { IconName } from '@/components/ui/Icon';
import type { LetterKind } from '@/domain/recovery/letter/fields';
import type { Tone } from '@/theme/tokens';

export const LETTER_STYLES: Record<LetterKind, { icon: IconName; tone: Tone }> = {
  derogation: { icon: 'key', tone: 'atRisk' },
  internal_appeal: { icon: 'megaphone', tone: 'notEligible' },
  formal_notice: { icon: 'hourglass', tone: 'link' },
  programme_change: { icon: 'git-branch', tone: 'incomplete' },
};
