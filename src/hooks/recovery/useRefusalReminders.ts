import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalAlert } from '@/domain/recovery/refusalAlert';
import type { PlannedReminder } from '@/domain/reminders/reminder';
import { planEventReminders } from '@/domain/reminders/schedule';
import { useFormatters } from '@/hooks/app/useFormatters';

import { useTrackedRefusals } from './useTrackedRefusals';

/** The reminders of every refusal's current stage, past ones included. */
export function useRefusalReminders(): PlannedReminder[] {
  const { t } = useTranslation('recovery');
  const { formatDate, localize } = useFormatters();
  const trackedRefusals = useTrackedRefusals();
  return useMemo(
    () =>
      trackedRefusals.flatMap((tracked) => {
        const alert = getRefusalAlert(tracked);
        if (!alert) return [];
        const { refusal, remedy } = tracked;
        const values = {
          remedy: remedy ? localize(remedy.title) : t('refusals.detailTitle'),
          date: formatDate(alert.lastDate, 'weekday'),
        };
        const content = {
          id: `refusal:${refusal.id}:${alert.code}`,
          title: t(`refusals.reminders.${alert.code}.title`),
          body: t(`refusals.reminders.${alert.code}.body`, values),
          path: `/plan/refusals/${refusal.id}`,
        };
        return planEventReminders(content, alert.lastDate, alert.leadDays);
      }),
    [trackedRefusals, t, formatDate, localize],
  );
}
