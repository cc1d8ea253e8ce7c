import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/app/useAction';
import { useRollover, useUnenrolledLabel } from '@/hooks/courses/useRollover';

export function YearRolloverCard(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const rollover = useRollover();
  const [unenrolledLabel, setUnenrolledLabel] = useUnenrolledLabel();
  const dismiss = useAction(setUnenrolledLabel);
  if (!rollover) return null;

  // Missing results make the verdict wrong, so that request cannot be dismissed.
  const hasPendingResults = rollover.units.length > 0;
  if (!hasPendingResults && unenrolledLabel === rollover.currentLabel) return null;
  return (
    <Card tone="primary">
      <View className="gap-1">
        <Text variant="caption" color="link">
          {t('rollover.overline')}
        </Text>
        <Text variant="heading" role="heading">
          {t('rollover.title', { year: rollover.currentLabel })}
        </Text>
        <Text color="onSurfaceVariant">
          {hasPendingResults
            ? t('rollover.resultsMessage', { year: rollover.pastLabel })
            : t('rollover.yearMessage')}
        </Text>
      </View>
      <Button
        label={t(hasPendingResults ? 'rollover.enterResults' : 'rollover.addYear')}
        onPress={() => navigation.navigate('YearRollover')}
      />
      {!hasPendingResults && (
        <Button
          variant="ghost"
          label={t('rollover.notEnrolled')}
          className="-my-2"
          onPress={() => dismiss.run(rollover.currentLabel)}
        />
      )}
    </Card>
  );
}
