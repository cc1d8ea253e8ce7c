import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAction } from '@/hooks/app/useAction';
import { useRollover, useUnenrolledLabel } from '@/hooks/courses/useRollover';
import { useCurrentRefusal } from '@/hooks/recovery/useCurrentRefusal';

/** Asks about this year's enrolment, once last year's results are final and unless a refusal is open. */
export function EnrolmentCard(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const rollover = useRollover();
  const refusal = useCurrentRefusal();
  const [unenrolledLabel, setUnenrolledLabel] = useUnenrolledLabel();
  const dismiss = useAction(setUnenrolledLabel);
  if (!rollover || rollover.units.length > 0) return null;
  if (refusal?.isOpen || unenrolledLabel === rollover.currentLabel) return null;

  return (
    <Card title={t('rollover.enrolmentTitle', { year: rollover.currentLabel })}>
      <View className="-mb-2 gap-2">
        <Button
          variant="secondary"
          label={t('rollover.addYear')}
          onPress={() => navigation.navigate('YearRollover')}
        />
        {!refusal && (
          <Button
            variant="secondary"
            label={t('rollover.refused')}
            onPress={() => navigation.navigate('RefusalEditor', { kind: 'enrolment_refused' })}
          />
        )}
        <Button
          variant="ghost"
          label={t('rollover.notEnrolled')}
          onPress={() => dismiss.run(rollover.currentLabel)}
        />
      </View>
    </Card>
  );
}
