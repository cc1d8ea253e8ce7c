import type { Schemas } from '@/domain/records';
import type { Report, ReportKind, ReportStatus } from '@/domain/reports/report';

import { createErrorResponse, createJsonResponse, type Route } from './route';
import type { ServerState } from './state';

const PAGE_SIZE = 20;

interface StoredReport {
  report: Report;
  userId: string;
  sequenceNumber: number;
  screenshot: Blob | null;
}

export function createReportRoutes(state: ServerState): Route[] {
  /** Newest first. */
  const storedReports: StoredReport[] = [];
  const listReports = (): StoredReport[] => storedReports.filter(({ userId }) => state.accounts.has(userId));
  const findReport = (id: unknown): StoredReport | undefined =>
    listReports().find(({ report }) => report.id === id);
  const listByStatus = (status: unknown): StoredReport[] =>
    listReports().filter(({ report }) => report.status === status);

  function announceReport({ report }: StoredReport): Response {
    state.signals.emit({ type: 'reports_changed' });
    return createJsonResponse(report);
  }

  function updateReport(id: unknown, fields: Partial<Report> & { status: ReportStatus }): Response {
    const stored = findReport(id);
    if (!stored) return createErrorResponse(404, 'not_found');
    stored.report = { ...stored.report, ...fields };
    return announceReport(stored);
  }

  function storeReport(userId: string, form: FormData): StoredReport {
    const screenshot = form.get('screenshot') as Blob | null;
    const report: Report = {
      id: String(form.get('id')),
      kind: form.get('kind') as ReportKind,
      text: String(form.get('text')).replaceAll('\r\n', '\n'),
      screen: String(form.get('screen')),
      ruleSetVersion: Number(form.get('ruleSetVersion')),
      status: 'open',
      answer: null,
      hasScreenshot: screenshot !== null,
      createdAt: state.now(),
      answeredAt: null,
    };
    const stored = { report, userId, screenshot, sequenceNumber: storedReports.length };
    storedReports.unshift(stored);
    return stored;
  }

  return [
    {
      method: 'POST',
      path: '/reports',
      access: 'user',
      async handle({ request, account: { user } }) {
        // React Native's global typings declare a FormData that cannot be read.
        const form = (await request.formData()) as unknown as FormData;
        const stored = findReport(form.get('id')) ?? storeReport(user.id, form);
        return stored.userId === user.id ? announceReport(stored) : createErrorResponse(409, 'conflict');
      },
    },
    {
      method: 'GET',
      path: '/reports/mine',
      access: 'user',
      handle: ({ account: { user } }) =>
        createJsonResponse(
          listReports().flatMap(({ report, userId }) => (userId === user.id ? [report] : [])),
        ),
    },
    {
      method: 'GET',
      path: '/reports',
      access: 'maintainer',
      handle({ query }) {
        const cursor = Number(query.get('cursor') ?? Infinity);
        const matches = listByStatus(query.get('status')).filter((each) => each.sequenceNumber < cursor);
        return createJsonResponse<Schemas['ReportPage']>({
          reports: matches.slice(0, PAGE_SIZE).map(({ report }) => report),
          nextCursor: matches.length > PAGE_SIZE ? (matches[PAGE_SIZE - 1]?.sequenceNumber ?? null) : null,
          counts: {
            open: listByStatus('open').length,
            answered: listByStatus('answered').length,
            closed: listByStatus('closed').length,
          },
        });
      },
    },
    {
      method: 'POST',
      path: '/reports/{id}/answer',
      access: 'maintainer',
      async handle({ request, pathParameters }) {
        const { answer }: Schemas['ReportAnswer'] = await request.json();
        return updateReport(pathParameters.id, { status: 'answered', answer, answeredAt: state.now() });
      },
    },
    {
      method: 'POST',
      path: '/reports/{id}/close',
      access: 'maintainer',
      handle: ({ pathParameters }) => updateReport(pathParameters.id, { status: 'closed' }),
    },
    {
      method: 'GET',
      path: '/reports/{id}/screenshot',
      access: 'user',
      handle({ pathParameters, account: { user } }) {
        const stored = findReport(pathParameters.id);
        const isReadable = stored?.screenshot && (stored.userId === user.id || user.role === 'maintainer');
        return isReadable ? new Response(stored.screenshot) : createErrorResponse(404, 'not_found');
      },
    },
  ];
}
