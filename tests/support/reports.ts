import { randomUUID } from 'node:crypto';

import { createApiClient, unwrapResponse } from '@/services/api/client';
import { uploadReport } from '@/services/reports/reportApi';

/** Acts on the reports of `server` (in memory or real) as the owner of `token`. */
export function createReportClient(server, token) {
  const api = createApiClient(server, { token, onUnauthorized() {} });
  return {
    submit: ({ screenshot = null, ...fields } = {}) =>
      uploadReport(
        api,
        { readBlob: async () => screenshot },
        {
          id: randomUUID(),
          kind: 'error',
          text: 'The total is wrong',
          screen: 'Explanation',
          ruleSetVersion: 1,
          screenshotUri: screenshot && 'file:///screenshot',
          ...fields,
        },
      ),
    answer: ({ id }, answer) =>
      unwrapResponse(api.POST('/reports/{id}/answer', { params: { path: { id } }, body: { answer } })),
    close: ({ id }) => unwrapResponse(api.POST('/reports/{id}/close', { params: { path: { id } } })),
    listOwn: () => unwrapResponse(api.GET('/reports/mine')),
    deleteAccount: () => unwrapResponse(api.DELETE('/account')),
  };
}
