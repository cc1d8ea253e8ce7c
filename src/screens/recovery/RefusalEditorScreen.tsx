import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecisionFields, ProgressFields } from '@/components/recovery/refusal/RefusalFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { RefusalProgressField } from '@/domain/recovery/refusal';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';
import { useRefusalForm } from '@/hooks/recovery/useRefusalForm';

/** With `field`, the form records one step of the case, dated today by default. */
type Props = StaticScreenProps<
  { refusalId?: string; kind?: string; field?: RefusalProgressField } | undefined
>;

export function RefusalEditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation(['recovery', 'common']);
  const { refusalId, kind, field } = route.params ?? {};
  const today = useToday();
  const refusal = useRecords('refusal').find(({ id }) => id === refusalId);
  const { form, submit, isSaving } = useRefusalForm(refusal, {
    ...(kind && { kind }),
    ...(field && field !== 'outcome' && { [field]: today }),
  });
  return (
    <Screen
      title={t(refusal ? 'refusals.form.editTitle' : 'refusals.form.newTitle')}
      exit="close"
      footer={<Button label={t('common:actions.save')} isLoading={isSaving} onPress={submit} />}
    >
      <View className="gap-5">
        {!(refusal && field) && <DecisionFields control={form.control} />}
        {refusal && <ProgressFields control={form.control} step={field} />}
      </View>
    </Screen>
  );
}
