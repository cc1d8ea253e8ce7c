import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/calendar/plainDate';
import { hasCountdown, type RefusalStage } from '@/domain/recovery/refusal';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useRuleSet } from '@/hooks/records/useRuleSet';

interface StageText {
  badge: string;
  title: string;
  message: string;
  /** The days left after today, or null when no time limit is running. */
  remainingDayCount: number | null;
  /** The countdown in words, or else the badge. */
  summary: string;
}

export function useStageText(stage: RefusalStage): StageText {
  const { t } = useTranslation('recovery');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { formalNoticeDays } = useRuleSet().internalAppeal;
  const { code, dueDate } = stage;
  const values = {
    date: dueDate ? formatDate(dueDate, 'weekday').replace(/ (?=\S+$)/, '\u00A0') : '',
    formalNoticeDays,
  };
  const count = dueDate && hasCountdown(stage) ? countDaysBetween(today, dueDate) : null;
  const badge = t(`refusals.stages.${code}.badge`);
  const countdown = count ? t('refusals.dueIn', { count }) : t('refusals.lastDay');
  return {
    badge,
    title: t(`refusals.stages.${code}.title`, values),
    message: t(`refusals.stages.${code}.message`, values),
    remainingDayCount: count,
    summary: count === null ? badge : countdown,
  };
}
