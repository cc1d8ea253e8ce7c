import { useTranslation } from 'react-i18next';

import type { StudySession } from '@/domain/records';
import { getSessionSubjectName } from '@/domain/sessions/subjectName';
import { useRecords } from '@/hooks/records/useRecords';

/** Returns a function that gives a session's subject: its current name, or the stored one once it is deleted. */
export function useSubjectName(): (session: StudySession) => string {
  const { t } = useTranslation('statistics');
  const subjects = useRecords('subject');
  return (session) => getSessionSubjectName(session, subjects) ?? t('noSubject');
}
