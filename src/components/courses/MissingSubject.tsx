import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingSubject(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        illustration="courses"
        title={t('subject.missingTitle')}
        message={t('subject.missingMessage')}
      >
        <Button
          label={t('subject.showCourses')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Courses' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
