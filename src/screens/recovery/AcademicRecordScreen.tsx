import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TEXT_FIELD_LENGTHS } from '@/domain/recovery/letter/fields';
import { useRecordExport } from '@/hooks/recovery/useRecordExport';
import { useStudentRecord } from '@/hooks/recovery/useStudentRecord';

export function AcademicRecordScreen(): ReactNode {
  const { t } = useTranslation(['recovery', 'path']);
  const navigation = useNavigation();
  const record = useStudentRecord();
  const { options, updateOptions, exportPdf, isExporting } = useRecordExport(record);

  if (record.path.length === 0) {
    return (
      <Screen title={t('record.title')}>
        <EmptyState illustration="path" title={t('record.empty.title')} message={t('record.empty.message')}>
          <Button label={t('path:addFirstYear')} onPress={() => navigation.navigate('Path')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('record.title')}
      footer={
        <Button icon="share-outline" label={t('record.export')} isLoading={isExporting} onPress={exportPdf} />
      }
    >
      <Card tone="primary" className="items-center">
        <Illustration name="decree" size={130} />
        <Text variant="heading" role="heading" className="text-center">
          {t('record.heading')}
        </Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t('record.summary', { count: record.path.length })}
        </Text>
      </Card>
      {record.verdict.status === 'incomplete' && (
        <Notice tone="incomplete" message={t('record.incomplete')}>
          <Button
            variant="ghost"
            label={t('plan.steps.complete_path.action')}
            onPress={() => navigation.navigate('Path')}
          />
        </Notice>
      )}
      <TextField
        label={t('record.name')}
        autoCapitalize="words"
        maxLength={TEXT_FIELD_LENGTHS.senderName}
        value={options.name}
        onChangeText={(name) => updateOptions({ name })}
      />
      <TextField
        label={t('record.studentNumber')}
        hint={t('record.identityHint')}
        maxLength={TEXT_FIELD_LENGTHS.studentNumber}
        value={options.studentNumber}
        onChangeText={(studentNumber) => updateOptions({ studentNumber })}
      />
      <ChoiceChips
        label={t('record.language')}
        options={(['fr', 'en'] as const).map((value) => ({ value, label: t(`record.languages.${value}`) }))}
        value={options.language}
        onChange={(language) => updateOptions({ language })}
      />
    </Screen>
  );
}
