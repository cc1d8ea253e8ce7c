import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoCurrentYear } from '@/components/courses/NoCurrentYear';
import { SubjectList } from '@/components/courses/SubjectList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCurrentSubjects } from '@/hooks/courses/useCurrentSubjects';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useNavigation();
  const years = useCurrentYears().map(({ year }) => year);
  const hasSubjects = useCurrentSubjects().length > 0;
  if (!years[0]) {
    return (
      <Screen title={t('title')} exit="none">
        <NoCurrentYear />
      </Screen>
    );
  }

  const creditsEnrolled = years.reduce((sum, year) => sum + year.creditsEnrolled, 0);
  const addSubject = (): void => navigation.navigate('SubjectEditor');
  return (
    <Screen
      title={t('title')}
      overline={`${years[0].label} · ${t('common:credits', { count: creditsEnrolled })}`}
      exit="none"
      actions={
        hasSubjects && <IconButton icon="add" variant="primary" label={t('add')} onPress={addSubject} />
      }
    >
      {hasSubjects ? (
        <SubjectList />
      ) : (
        <EmptyState illustration="courses" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="add" label={t('add')} onPress={addSubject} />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('paste')}
            onPress={() => navigation.navigate('CourseImport')}
          />
          <Button
            variant="ghost"
            label={t('week.editTarget')}
            onPress={() => navigation.navigate('WeeklyTarget')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
