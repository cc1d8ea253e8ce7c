import { z } from 'zod/v3';

import { sanitizeText } from '@/domain/input/text';

import { REPORT_KINDS } from './report';

export const MAX_TEXT_LENGTH = 4000;
export const MAX_SCREENSHOT_MEGABYTES = 5;
const SCREENSHOT_MIME_TYPES = ['image/png', 'image/jpeg'];

export type TextProblem = 'empty' | 'tooLong';
export type ScreenshotProblem = 'unsupportedType' | 'tooLarge';

const textSchema = z
  .string()
  .transform((text) => sanitizeText(text).trim())
  .pipe(
    z
      .string()
      .min(1, 'empty' satisfies TextProblem)
      .max(MAX_TEXT_LENGTH, 'tooLong' satisfies TextProblem),
  );

export const reportFormSchema = z.object({ kind: z.enum(REPORT_KINDS), text: textSchema });
export const answerFormSchema = z.object({ text: textSchema });

export type ReportFormValues = z.infer<typeof reportFormSchema>;
export type AnswerFormValues = z.infer<typeof answerFormSchema>;

export function findScreenshotProblem(image: {
  mimeType: string;
  byteCount: number;
}): ScreenshotProblem | null {
  if (!SCREENSHOT_MIME_TYPES.includes(image.mimeType)) return 'unsupportedType';
  return image.byteCount > MAX_SCREENSHOT_MEGABYTES * 1024 * 1024 ? 'tooLarge' : null;
}
