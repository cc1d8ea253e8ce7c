import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { reportFormSchema, type ReportFormValues } from '@/domain/reports/forms';
import type { ReportOrigin } from '@/domain/reports/report';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { playSuccessHaptic } from '@/services/device/haptics';

import { useReportQueue } from './useReportQueue';
import { useScreenshotPicker, type ScreenshotPicker } from './useScreenshotPicker';

interface ReportForm {
  control: Control<ReportFormValues>;
  screenshot: ScreenshotPicker;
  ruleSetVersion: number;
  submission: ReturnType<typeof useAction<[]>>;
}

export function useReportForm(origin: ReportOrigin): ReportForm {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { version: ruleSetVersion } = useRuleSet();
  const queue = useReportQueue();
  const screenshot = useScreenshotPicker();
  const { control, formState, handleSubmit } = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { kind: 'error', text: '' },
  });
  const allowExit = useDiscardGuard(formState.dirtyFields.text === true || screenshot.uri !== null);

  async function queueReport(values: ReportFormValues): Promise<void> {
    await queue.add({
      ...values,
      id: createId(),
      screen: origin,
      ruleSetVersion,
      createdAt: clock.now(),
      screenshotUri: screenshot.uri,
      isRefused: false,
    });
    screenshot.releaseFile();
    playSuccessHaptic();
    allowExit();
    // Replaces the form with the list, or returns to the list if the form was opened from it.
    navigation.dispatch(StackActions.popTo('MyReports'));
  }

  return { control, screenshot, ruleSetVersion, submission: useAction<[]>(handleSubmit(queueReport)) };
}
