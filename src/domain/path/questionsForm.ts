import { z } from 'zod/v3';

import { normalizeText } from '@/domain/input/text';
import type { Profile } from '@/domain/records';

/** Turns the form's values into the profile's fields. A failed exam needs its programme. */
export const questionsSchema = z
  .object({
    nationalityStatus: z.enum(['eu', 'assimilated', 'non_eu', 'unknown']).nullable(),
    failedEntranceExamCount: z.number(),
    entranceExamProgramme: z.string().transform(normalizeText),
  })
  .refine((values) => values.failedEntranceExamCount === 0 || values.entranceExamProgramme !== '', {
    path: ['entranceExamProgramme'],
  })
  .transform(({ nationalityStatus, failedEntranceExamCount, entranceExamProgramme }) => ({
    nationalityStatus: nationalityStatus === 'unknown' ? null : nationalityStatus,
    failedEntranceExamCount,
    entranceExamProgramme: failedEntranceExamCount > 0 ? entranceExamProgramme : null,
  }));

export function toQuestionsValues(profile: Profile): z.input<typeof questionsSchema> {
  return {
    nationalityStatus: profile.nationalityStatus,
    failedEntranceExamCount: profile.failedEntranceExamCount,
    entranceExamProgramme: profile.entranceExamProgramme ?? '',
  };
}
