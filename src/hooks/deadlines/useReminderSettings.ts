import { useLocalValue } from '@/hooks/records/useLocalValue';

interface ReminderSettings {
  deadlines: boolean;
  exams: boolean;
  atRisk: boolean;
  studyTime: boolean;
  studyMinuteOfDay: number;
  /** Home invites the student to allow notifications once. */
  hasAnsweredInvitation: boolean;
}

const DEFAULT_SETTINGS: ReminderSettings = {
  deadlines: true,
  exams: true,
  atRisk: true,
  studyTime: false,
  studyMinuteOfDay: 18 * 60,
  hasAnsweredInvitation: false,
};

export function useReminderSettings(): [
  ReminderSettings,
  (changes: Partial<ReminderSettings>) => Promise<void>,
] {
  const [settings, setSettings] = useLocalValue('reminderSettings', DEFAULT_SETTINGS);
  return [settings, (changes) => setSettings((current) => ({ ...current, ...changes }))];
}
