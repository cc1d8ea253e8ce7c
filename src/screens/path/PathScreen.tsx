import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateYearCard } from '@/components/path/DuplicateYearCard';
import { PathTimeline } from '@/components/path/PathTimeline';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatAcademicYear, getCurrentStartYear, listDuplicateYears } from '@/domain/eligibility';
import { findNextStartYear } from '@/domain/path/yearFormValues';
import { useProfile } from '@/hooks/records/useProfile';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

export function PathScreen({ route }: StaticScreenProps<{ isSetup?: boolean } | undefined>): ReactNode {
  const { t } = useTranslation(['path', 'common']);
  const navigation = useNavigation();
  const path = useVerdictInput();
  const { nationalityStatus, hasAnsweredEligibilityQuestions } = useProfile();
  const ruleSet = useRuleSet();
  const nextStartYear = findNextStartYear(path, ruleSet);
  const isSetup = route.params?.isSetup ?? false;
  const addYear = (): void => navigation.navigate('YearEditor');
  const openHome = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });

  if (path.years.length === 0) {
    return (
      <Screen title={t('title')} exit={isSetup ? 'none' : 'back'}>
        <EmptyState illustration="path" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('addFirstYear')} icon="add" onPress={addYear} />
          {isSetup && <Button label={t('common:actions.skip')} variant="ghost" onPress={openHome} />}
        </EmptyState>
      </Screen>
    );
  }

  const [duplicates] = listDuplicateYears(path.years);
  if (duplicates) {
    return (
      <Screen title={t('title')}>
        <DuplicateYearCard key={duplicates[0]?.id} duplicates={duplicates} />
      </Screen>
    );
  }

  const openVerdict = hasAnsweredEligibilityQuestions
    ? openHome
    : () => navigation.navigate('EligibilityQuestions', { isLastStep: true });
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('seeVerdict')}
          variant={nextStartYear ? 'secondary' : 'primary'}
          onPress={openVerdict}
        />
      }
    >
      <Text color="onSurfaceVariant" className="px-1 pb-1">
        {t('help')}
      </Text>
      <PathTimeline />
      <Button
        label={
          nextStartYear ? t('addYear', { year: formatAcademicYear(nextStartYear) }) : t('addAnotherYear')
        }
        icon="add"
        variant={nextStartYear ? 'primary' : 'secondary'}
        onPress={addYear}
      />
      {nextStartYear === getCurrentStartYear(path.currentDate, ruleSet) && (
        <Text variant="caption" color="onSurfaceVariant" className="px-1">
          {t('acceptedOnly', { year: formatAcademicYear(nextStartYear) })}
        </Text>
      )}
      {hasAnsweredEligibilityQuestions && (
        <ListGroup>
          <ListRow
            icon="id-card"
            title={t('questions.rowTitle')}
            subtitle={t(nationalityStatus ? `questions.status.${nationalityStatus}` : 'questions.unanswered')}
            onPress={() => navigation.navigate('EligibilityQuestions')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
