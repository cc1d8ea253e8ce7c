import type { Report, UnsentReport } from '@/domain/reports/report';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Attachments } from '@/services/device/services';

const PAYLOAD_TOO_LARGE_STATUS = 413;

export async function uploadReport(
  api: ApiClient,
  attachments: Attachments,
  report: UnsentReport,
): Promise<Report> {
  const { id, kind, text, screen, ruleSetVersion, screenshotUri } = report;
  const body = { id, kind, text, screen, ruleSetVersion };
  const formData = new FormData();
  Object.entries(body).forEach(([name, value]) => formData.append(name, String(value)));
  // A file that has disappeared must not hold back the text for ever.
  const screenshot =
    screenshotUri === null ? null : await attachments.readBlob(screenshotUri).catch(() => null);
  if (screenshot?.size) formData.append('screenshot', screenshot, 'screenshot');
  return unwrapResponse(api.POST('/reports', { body, bodySerializer: () => formData }));
}

/** True if sending the same report again cannot succeed. A proxy's own size limit counts too. */
export function isRefusal(error: unknown): boolean {
  return (
    ['forbidden', 'validation_failed', 'conflict'].some((code) => hasErrorCode(error, code)) ||
    (error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE_STATUS)
  );
}

/** Resolves to a data URI, which keeps a student's screenshot out of the image cache on disk. */
export async function downloadScreenshot(api: ApiClient, id: string): Promise<string> {
  const image = await unwrapResponse(
    api.GET('/reports/{id}/screenshot', { params: { path: { id } }, parseAs: 'blob' }),
  );
  // FileReader encodes off the JavaScript thread, where megabytes would drop frames.
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Could not read the screenshot of report ${id}`));
    reader.readAsDataURL(image);
  });
}
