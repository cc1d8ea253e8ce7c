import type { StudySession, Subject } from '@/domain/records';

/** The current name of the session's subject, the stored one once it is deleted, or null without a subject. */
export function getSessionSubjectName(session: StudySession, subjects: readonly Subject[]): string | null {
  return subjects.find(({ id }) => id === session.subjectId)?.name ?? session.subjectName;
}
