import { z } from 'zod/v3';

import { isPlainDate } from '@/domain/calendar/plainDate';
import { parseDecimal } from '@/domain/input/number';
import { normalizeText } from '@/domain/input/text';
import type { Subject } from '@/domain/records';

import {
  MAX_PRIOR_STUDY_HOURS,
  MAX_SUBJECT_CREDITS,
  MAX_SUBJECT_NAME_LENGTH,
  MIN_SUBJECT_CREDITS,
} from './limits';

export const SUBJECT_STATUSES = ['planned', 'passed', 'failed', 'validated'] as const;

const HOURS_AND_MINUTES = /^(\d+) ?[h:] ?([0-5]\d)(?: ?min)?$/;
const HOURS_UNIT = / ?(h|hrs?|heures?|hours?)$/;

/** Reads "12", "12,5 h" or "12h30"; empty text is 0. Returns null for any other text. */
export function parseHours(text: string): number | null {
  const candidate = normalizeText(text).toLowerCase();
  if (candidate === '') return 0;
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(candidate) ?? [];
  if (hours !== undefined) return Number(hours) + Number(minutes) / 60;
  return parseDecimal(candidate.replace(HOURS_UNIT, ''));
}

export const subjectFormSchema = z.object({
  id: z.string(),
  yearId: z.string(),
  name: z.string().transform(normalizeText).pipe(z.string().min(1).max(MAX_SUBJECT_NAME_LENGTH)),
  credits: z.number().int().min(MIN_SUBJECT_CREDITS).max(MAX_SUBJECT_CREDITS),
  examDate: z.string().refine(isPlainDate).nullable(),
  status: z.enum(SUBJECT_STATUSES),
  curriculumBlock: z.custom<Subject['curriculumBlock']>(),
  hasResit: z.boolean(),
  colorIndex: z.number(),
  priorStudyHours: z
    .string()
    .transform((text) => parseHours(text) ?? NaN)
    .pipe(z.number().min(0).max(MAX_PRIOR_STUDY_HOURS)),
});

export type SubjectFormValues = z.input<typeof subjectFormSchema>;
