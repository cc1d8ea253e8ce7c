import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getSubjectOutcome } from '@/domain/eligibility';
import { describeNeed } from '@/domain/eligibility/wording';
import { getDeadlineReminderId, type PlannedReminder } from '@/domain/reminders/reminder';
import {
  DEADLINE_LEAD_DAYS,
  EXAM_LEAD_DAYS,
  planDailyReminders,
  planEventReminders,
  planWeeklyReminders,
} from '@/domain/reminders/schedule';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';
import { useRefusalReminders } from '@/hooks/recovery/useRefusalReminders';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import { useDeadlines } from './useDeadlines';
import { useReminderSettings } from './useReminderSettings';

function useDeadlineReminders(isEnabled: boolean): PlannedReminder[] {
  const { t } = useTranslation('deadlines');
  const { formatDate, localize } = useFormatters();
  const deadlines = useDeadlines();
  return useMemo(
    () =>
      deadlines.flatMap(({ code, date, title, isApplicable }) => {
        if (!isEnabled || !isApplicable) return [];
        const content = {
          id: getDeadlineReminderId(code),
          title: localize(title),
          body: t('notifications.deadlineBody', { date: formatDate(date, 'weekday') }),
          path: '/deadlines',
        };
        return planEventReminders(content, date, DEADLINE_LEAD_DAYS);
      }),
    [isEnabled, deadlines, t, formatDate, localize],
  );
}

function useExamReminders(isEnabled: boolean): PlannedReminder[] {
  const { t } = useTranslation('deadlines');
  const { formatDate } = useFormatters();
  const subjects = useRecords('subject');
  const today = useToday();
  return useMemo(
    () =>
      subjects.flatMap((subject) => {
        const { id, name, examDate } = subject;
        if (!isEnabled || examDate === null || examDate < today || getSubjectOutcome(subject) !== 'open')
          return [];
        const body = t('notifications.examBody', { date: formatDate(examDate, 'weekday') });
        return planEventReminders(
          { id: `exam:${id}`, title: name, body, path: `/subjects/${id}` },
          examDate,
          EXAM_LEAD_DAYS,
        );
      }),
    [isEnabled, subjects, today, t, formatDate],
  );
}

function useAtRiskReminders(isEnabled: boolean): PlannedReminder[] {
  const { t } = useTranslation('deadlines');
  const { t: translateVerdict } = useTranslation('verdict');
  const verdict = useVerdict();
  const today = useToday();
  return useMemo(() => {
    if (!isEnabled || verdict.status !== 'at_risk') return [];
    const body = describeNeed(verdict, translateVerdict);
    return planWeeklyReminders(
      { id: 'atRisk', title: t('notifications.atRiskTitle'), body, path: '/courses' },
      today,
    );
  }, [isEnabled, verdict, today, t, translateVerdict]);
}

function useStudyTimeReminders(isEnabled: boolean, minuteOfDay: number): PlannedReminder[] {
  const { t } = useTranslation('deadlines');
  const today = useToday();
  return useMemo(() => {
    const content = {
      id: 'studyTime',
      title: t('notifications.studyTitle'),
      body: t('notifications.studyBody'),
      path: '/study',
    };
    return isEnabled ? planDailyReminders(content, today, minuteOfDay) : [];
  }, [isEnabled, minuteOfDay, today, t]);
}

/** Every reminder that follows from the student's records and settings, past ones included. */
export function usePlannedReminders(): PlannedReminder[] {
  const [settings] = useReminderSettings();
  const deadlines = useDeadlineReminders(settings.deadlines);
  const exams = useExamReminders(settings.exams);
  const atRisk = useAtRiskReminders(settings.atRisk);
  const studyTime = useStudyTimeReminders(settings.studyTime, settings.studyMinuteOfDay);
  const refusals = useRefusalReminders();
  return useMemo(
    () => [...refusals, ...deadlines, ...exams, ...atRisk, ...studyTime],
    [refusals, deadlines, exams, atRisk, studyTime],
  );
}
