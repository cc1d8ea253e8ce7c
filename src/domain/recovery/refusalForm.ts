import { z } from 'zod/v3';

import { isPlainDate, type PlainDate } from '@/domain/calendar/plainDate';
import { parseDecimal } from '@/domain/input/number';
import { foldText } from '@/domain/input/text';
import type { Refusal, Schemas } from '@/domain/records';

import { findRefusalDateErrors, type RefusalDateError } from './refusal';

const MAX_TIME_LIMIT_DAYS = 365;

export type RefusalFormError =
  RefusalDateError | 'kind_required' | 'date_required' | 'date_unreadable' | 'time_limit_invalid';

export interface RefusalFormValues {
  kind: string | null;
  decisionDate: string | null;
  timeLimitDays: string;
  isWorkingDays: boolean;
  appealSentDate: string | null;
  formalNoticeSentDate: string | null;
  outcome: Refusal['outcome'];
}

export type RefusalFormResult = Omit<Refusal, 'id' | 'createdAt'>;

const optionalDate = z.string().refine(isPlainDate, 'date_unreadable').nullable();

const timeLimitDays = z
  .string()
  .transform((text) =>
    text.trim() ? (parseDecimal(foldText(text).replace(/ ?(j|jours?|days?)$/, '')) ?? 0) : null,
  )
  .refine(
    (days) => days === null || (Number.isInteger(days) && days >= 1 && days <= MAX_TIME_LIMIT_DAYS),
    'time_limit_invalid',
  );

/** Each issue's message is a `RefusalFormError`. */
export function createRefusalSchema(
  rules: Schemas['InternalAppealRules'],
  today: PlainDate,
): z.ZodType<RefusalFormResult, z.ZodTypeDef, RefusalFormValues> {
  return (
    z
      .object({
        kind: z
          .string()
          .nullable()
          .pipe(z.string({ message: 'kind_required' })),
        decisionDate: optionalDate.pipe(z.string({ message: 'date_required' })),
        timeLimitDays,
        isWorkingDays: z.boolean(),
        appealSentDate: optionalDate,
        formalNoticeSentDate: optionalDate,
        outcome: z.enum(['accepted', 'rejected']).nullable(),
      })
      // The dates are compared only once each field is valid.
      .pipe(
        z.custom<RefusalFormResult>().superRefine((values, context) => {
          for (const [field, message] of Object.entries(findRefusalDateErrors(values, rules, today))) {
            context.addIssue({ code: 'custom', path: [field], message });
          }
        }),
      )
  );
}

export function toRefusalFormValues(refusal: Partial<Refusal>): RefusalFormValues {
  return {
    kind: refusal.kind ?? null,
    decisionDate: refusal.decisionDate ?? null,
    timeLimitDays: String(refusal.timeLimitDays ?? ''),
    isWorkingDays: refusal.isWorkingDays ?? false,
    appealSentDate: refusal.appealSentDate ?? null,
    formalNoticeSentDate: refusal.formalNoticeSentDate ?? null,
    outcome: refusal.outcome ?? null,
  };
}
