import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Letter } from '@/domain/records';
import { renderLetterHtml } from '@/domain/recovery/documents/letterHtml';
import { composeLetter } from '@/domain/recovery/letter/composeLetter';
import { useAction } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';

import { useStudentRecord } from './useStudentRecord';

interface LetterActions extends Record<
  'exportPdf' | 'share' | 'copy' | 'rewrite',
  { run: () => void; isPending: boolean }
> {
  /** The text was edited, or the path has changed since it was composed. */
  isRewritable: boolean;
}

/** Returns a function that asks before a letter's edited text is replaced. */
export function useConfirmRewrite(): () => Promise<boolean> {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.rewrite' });
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
}

export function useLetterActions(letter: Letter): LetterActions {
  const { t } = useTranslation(['recovery', 'common']);
  const { documents } = useServices();
  const { saveRecord } = useRecordActions();
  const confirmRewrite = useConfirmRewrite();
  const showToast = useShowToast();
  const record = useStudentRecord();
  // The addressee sees the file name, so it is French like the letter.
  const title = t(`letters.kinds.${letter.kind}.title`, { lng: 'fr' });

  const composedBody = composeLetter(letter.kind, { ...record, fields: letter.fields });

  return {
    isRewritable: composedBody !== letter.body,
    exportPdf: useAction(
      () => documents.sharePdf({ fileName: `${title}.pdf`, html: renderLetterHtml(title, letter.body) }),
      t('exportFailed'),
    ),
    share: useAction(
      () => documents.shareText({ fileName: `${title}.txt`, text: letter.body, mimeType: 'text/plain' }),
      t('exportFailed'),
    ),
    copy: useAction(async () => {
      await documents.copyText(letter.body);
      showToast({ message: t('letters.copied') });
    }, t('common:errors.action')),
    rewrite: useAction(async () => {
      if (letter.isEdited && !(await confirmRewrite())) return;
      await saveRecord('letter', { ...letter, body: composedBody, isEdited: false });
    }),
  };
}
