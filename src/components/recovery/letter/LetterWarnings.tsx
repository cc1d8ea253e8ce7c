import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { listPlaceholders } from '@/domain/recovery/letter/composeLetter';
import { mayExceedTwoPages } from '@/domain/recovery/letter/layout';

export function LetterWarnings({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const placeholders = listPlaceholders(body).join(', ');
  return (
    <>
      {placeholders !== '' && (
        <Notice tone="atRisk" icon="alert-circle-outline" message={t('placeholders', { placeholders })} />
      )}
      {mayExceedTwoPages(body) && <Notice tone="atRisk" icon="documents-outline" message={t('tooLong')} />}
    </>
  );
}
