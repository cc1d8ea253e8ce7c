import { memo, type ReactNode } from 'react';

import { RuleChangeAnnouncement } from '@/components/admin/RuleChangeAnnouncement';
import { RecordsProvider } from '@/contexts/RecordsContext';
import { useReminderScheduling } from '@/hooks/deadlines/useReminderScheduling';
import { useReportSender } from '@/hooks/reports/useReportSender';
import { useSessionNavigation } from '@/hooks/sessions/useSessionNavigation';

/**
 * Mounts the work that runs on every screen while a user is signed in. Memoised, since its parent renders on
 * each navigation.
 */
export const BackgroundTasks = memo(function BackgroundTasks(): ReactNode {
  useReminderScheduling();
  useSessionNavigation();
  useReportSender();
  return (
    <RecordsProvider isAlwaysCurrent>
      <RuleChangeAnnouncement />
    </RecordsProvider>
  );
});
