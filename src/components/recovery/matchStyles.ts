import type { IconName } from '@/components/ui/Icon';
import type { Schemas } from '@/domain/records';
import type { Answer } from '@/domain/recovery/matcher';
import type { Tone } from '@/theme/tokens';

interface EntryStyle {
  icon: IconName;
  tone: Tone;
}

export const ANSWER_STYLES: Record<Answer, EntryStyle> = {
  yes: { icon: 'checkmark-circle', tone: 'eligible' },
  unknown: { icon: 'help-circle', tone: 'incomplete' },
  no: { icon: 'remove-circle', tone: 'atRisk' },
};

export const AID_CATEGORY_STYLES: Record<Schemas['AidEntry']['category'], EntryStyle> = {
  studies: { icon: 'school', tone: 'link' },
  living: { icon: 'wallet', tone: 'atRisk' },
  work: { icon: 'briefcase', tone: 'incomplete' },
  support: { icon: 'heart', tone: 'notEligible' },
};

const EXEMPTION_STYLES: Record<string, EntryStyle | undefined> = {
  jury_exception: { icon: 'people', tone: 'link' },
  mid_year_reorientation: { icon: 'git-branch', tone: 'incomplete' },
  second_term_reduction: { icon: 'leaf', tone: 'eligible' },
  derogation: { icon: 'key', tone: 'atRisk' },
  status_challenge: { icon: 'megaphone', tone: 'notEligible' },
  reorientation: { icon: 'compass', tone: 'incomplete' },
  reduced_load: { icon: 'medkit', tone: 'eligible' },
  isolated_units: { icon: 'albums', tone: 'link' },
  adult_education: { icon: 'school', tone: 'incomplete' },
  flemish_system: { icon: 'map', tone: 'atRisk' },
  five_year_return: { icon: 'hourglass', tone: 'link' },
};

/** A maintainer can add an exemption that has no icon of its own. */
export function getExemptionStyle(code: string): EntryStyle {
  return EXEMPTION_STYLES[code] ?? { icon: 'shield-checkmark', tone: 'eligible' };
}
