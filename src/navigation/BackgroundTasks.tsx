import type { ReactNode } from 'react';

import { RuleChangeAnnouncement } from '@/components/admin/RuleChangeAnnouncement';
import { useReminderScheduling } from '@/hooks/deadlines/useReminderScheduling';
import { useReportSender } from '@/hooks/reports/useReportSender';
import { useSessionNavigation } from '@/hooks/sessions/useSessionNavigation';

/** Mounts the work that runs on every screen while a user is signed in. Renders nothing. */
export function BackgroundTasks(): ReactNode {
  useReminderScheduling();
  useSessionNavigation();
  useReportSender();
  return <RuleChangeAnnouncement />;
}
