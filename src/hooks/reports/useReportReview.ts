import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useShowToast } from '@/contexts/ToastContext';
import { answerFormSchema, type AnswerFormValues } from '@/domain/reports/forms';
import type { Report } from '@/domain/reports/report';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { hasErrorCode } from '@/services/api/apiError';
import { unwrapResponse } from '@/services/api/client';

import { INBOX_KEY } from './useInbox';

type Action = ReturnType<typeof useAction<[]>>;

interface ReportReview {
  control: Control<AnswerFormValues>;
  answering: Action;
  closing: Action;
}

export function useReportReview(report: Report): ReportReview {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const { control, formState, handleSubmit } = useForm<AnswerFormValues>({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { text: report.answer ?? '' },
  });
  const { isDirty } = formState;
  const allowExit = useDiscardGuard(isDirty);
  const params = { path: { id: report.id } };

  async function finishReview(update: Promise<Report>, successMessage: string): Promise<void> {
    try {
      await update;
      showToast({ message: successMessage });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      showToast({ message: t('review.deleted'), isError: true });
    }
    void queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    allowExit();
    navigation.goBack();
  }

  function sendAnswer({ text }: AnswerFormValues): Promise<void> {
    const request = api.POST('/reports/{id}/answer', { params, body: { answer: text } });
    return finishReview(unwrapResponse(request), t('review.answered'));
  }

  async function closeReport(): Promise<void> {
    const isConfirmed =
      (report.answer !== null && !isDirty) ||
      (await confirm({
        title: t('review.closeTitle'),
        message: t(isDirty ? 'review.closeDraftMessage' : 'review.closeUnansweredMessage'),
        confirmLabel: t('review.closeConfirm'),
        isDestructive: isDirty,
      }));
    if (!isConfirmed) return;
    await finishReview(unwrapResponse(api.POST('/reports/{id}/close', { params })), t('review.closed'));
  }

  return {
    control,
    answering: useAction<[]>(handleSubmit(sendAnswer), t('review.failure')),
    closing: useAction(closeReport, t('review.failure')),
  };
}
