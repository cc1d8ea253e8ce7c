import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContextBadges } from '@/components/reports/ContextBadges';
import { ReportFields } from '@/components/reports/ReportFields';
import { ScreenshotField } from '@/components/reports/ScreenshotField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { findOrigin, type ReportOrigin } from '@/domain/reports/report';
import { useReportForm } from '@/hooks/reports/useReportForm';

// React Navigation reserves the parameter name `screen` for nested navigators.
type ReportFormScreenProps = StaticScreenProps<{ origin: ReportOrigin } | undefined>;

export function ReportFormScreen({ route }: ReportFormScreenProps): ReactNode {
  const { t } = useTranslation('reports');
  const origin = findOrigin(route.params?.origin) ?? 'Settings';
  const { control, screenshot, ruleSetVersion, submission } = useReportForm(origin);
  return (
    <Screen
      title={t('form.title')}
      exit="close"
      footer={
        <Button
          icon="send"
          label={t('form.send')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <View className="gap-5">
        <ReportFields control={control} />
        <ScreenshotField picker={screenshot} />
        <Field label={t('form.context')}>
          <ContextBadges screen={origin} ruleSetVersion={ruleSetVersion} />
        </Field>
        <Notice message={t('form.notice')} />
      </View>
    </Screen>
  );
}
