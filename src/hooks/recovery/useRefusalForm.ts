import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { Refusal } from '@/domain/records';
import {
  createRefusalSchema,
  toRefusalFormValues,
  type RefusalFormResult,
  type RefusalFormValues,
} from '@/domain/recovery/refusalForm';
import { useAction, useReportFailure } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useToday } from '@/hooks/calendar/useToday';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export type RefusalForm = UseFormReturn<RefusalFormValues, unknown, RefusalFormResult>;

export function useRefusalForm(
  refusal: Refusal | undefined,
  presetValues: Partial<Refusal>,
): { form: RefusalForm; submit: () => void; isSaving: boolean } {
  const navigation = useNavigation();
  const { createId, clock } = useServices();
  const { saveRecord } = useRecordActions();
  const { requestPermission } = useNotificationPermission();
  const reportFailure = useReportFailure(useTranslation('recovery').t('refusals.permissionFailed'));
  const schema = createRefusalSchema(useRuleSet().internalAppeal, useToday());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toRefusalFormValues({ ...refusal, ...presetValues }),
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const { run, isPending } = useAction(
    form.handleSubmit(async (values) => {
      const refusalId = refusal?.id ?? createId();
      await saveRecord('refusal', { ...values, id: refusalId, createdAt: refusal?.createdAt ?? clock.now() });
      if (!refusal) requestPermission().catch(reportFailure);
      allowExit();
      navigation.dispatch(refusal ? StackActions.pop() : StackActions.replace('Refusal', { refusalId }));
    }),
  );
  return { form, submit: run, isSaving: isPending };
}
