import type { IconName } from '@/components/ui/Icon';
import type { EntryDifference } from '@/domain/rules/differences';
import type { SectionName } from '@/domain/rules/sections';
import type { Tone } from '@/theme/tokens';

export const SECTION_STYLES: Record<SectionName, { icon: IconName; tone: Tone }> = {
  milestones: { icon: 'flag', tone: 'link' },
  situationAdjustments: { icon: 'git-branch', tone: 'eligible' },
  parameters: { icon: 'options', tone: 'atRisk' },
  citations: { icon: 'bookmark', tone: 'incomplete' },
  exemptions: { icon: 'shield-checkmark', tone: 'eligible' },
  remedies: { icon: 'megaphone', tone: 'notEligible' },
  internalAppeal: { icon: 'hourglass', tone: 'link' },
  aidEntries: { icon: 'wallet', tone: 'atRisk' },
  aidQuestions: { icon: 'help-circle', tone: 'incomplete' },
  contacts: { icon: 'chatbubbles', tone: 'eligible' },
  deadlines: { icon: 'calendar', tone: 'notEligible' },
  sources: { icon: 'library', tone: 'incomplete' },
  academicYear: { icon: 'school', tone: 'link' },
};

export const DIFFERENCE_TONES: Record<EntryDifference['kind'], Tone> = {
  added: 'eligible',
  changed: 'atRisk',
  deleted: 'notEligible',
};
