import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Letter } from '@/domain/records';
import { listPlaceholders } from '@/domain/recovery/letter/composeLetter';
import { mayExceedTwoPages } from '@/domain/recovery/letter/layout';
import { usePrematureNoticeError } from '@/hooks/recovery/usePrematureNoticeError';

export function LetterWarnings({ letter }: { letter: Letter }): ReactNode {
  const { body } = letter;
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const placeholders = listPlaceholders(body).join(', ');
  const prematureNoticeError = usePrematureNoticeError(letter);
  return (
    <>
      {prematureNoticeError && (
        <Notice tone="atRisk" icon="hourglass-outline" message={prematureNoticeError} />
      )}
      {placeholders !== '' && (
        <Notice tone="atRisk" icon="alert-circle-outline" message={t('placeholders', { placeholders })} />
      )}
      {mayExceedTwoPages(body) && <Notice tone="atRisk" icon="documents-outline" message={t('tooLong')} />}
    </>
  );
}
