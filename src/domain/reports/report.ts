import type { Schemas } from '@/domain/records';

export type Report = Schemas['Report'];
export type ReportKind = Report['kind'];
export type ReportStatus = Report['status'];

export const REPORT_KINDS = ['error', 'question'] as const satisfies ReportKind[];
export const REPORT_STATUSES = ['open', 'answered', 'closed'] as const satisfies ReportStatus[];

/** The screens that lead to the report form. */
const REPORT_ORIGINS = ['Home', 'Explanation', 'Settings'] as const;
export type ReportOrigin = (typeof REPORT_ORIGINS)[number];

/** A link, or a report from another version of the app, can name any screen. */
export function findOrigin(screen: string | undefined): ReportOrigin | undefined {
  return REPORT_ORIGINS.find((origin) => origin === screen);
}

/** A report that waits on the device. */
export interface UnsentReport extends Omit<Schemas['ReportSubmission'], 'screenshot'> {
  createdAt: number;
  screenshotUri: string | null;
  /** The server refused it. It stays until the student sends it again or deletes it. */
  isRefused: boolean;
}

/** Returns the time of the latest answer, or 0 if there is none. */
export function getLatestAnswerTime(reports: readonly Report[]): number {
  return Math.max(0, ...reports.map((report) => report.answeredAt ?? 0));
}

/** Unsent reports first, then sent ones by their latest activity, so that a new answer is on top. */
export function listOwnReports(
  unsentReports: readonly UnsentReport[],
  sentReports: readonly Report[],
): (UnsentReport | Report)[] {
  // After a lost response, a report is on the server and still in the queue.
  const sentIds = new Set(sentReports.map((report) => report.id));
  const getActivityTime = (report: Report): number => report.answeredAt ?? report.createdAt;
  return [
    ...unsentReports.filter((report) => !sentIds.has(report.id)).reverse(),
    ...[...sentReports].sort((first, second) => getActivityTime(second) - getActivityTime(first)),
  ];
}
