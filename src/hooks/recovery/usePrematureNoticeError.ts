import { useTranslation } from 'react-i18next';

import type { Letter } from '@/domain/records';
import type { LetterFields } from '@/domain/recovery/letter/fields';
import { isFormalNoticePremature } from '@/domain/recovery/refusal';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function usePrematureNoticeError({
  kind,
  fields: { appealSentDate = '', letterDate = '' },
}: {
  kind: Letter['kind'];
  fields: LetterFields;
}): string | undefined {
  const { t } = useTranslation('recovery');
  const { internalAppeal } = useRuleSet();
  return kind === 'formal_notice' && isFormalNoticePremature(appealSentDate, letterDate, internalAppeal)
    ? t('letters.prematureNotice', { responseDays: internalAppeal.responseDays })
    : undefined;
}
