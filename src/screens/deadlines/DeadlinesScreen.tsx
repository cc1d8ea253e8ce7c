import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineSection } from '@/components/deadlines/DeadlineSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDeadlines } from '@/hooks/deadlines/useDeadlines';

export function DeadlinesScreen(): ReactNode {
  const { t } = useTranslation('deadlines');
  const navigation = useNavigation();
  const deadlines = useDeadlines();
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t('reminders.title')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      }
    >
      <Notice message={t('facultyWarning')} />
      {deadlines.length === 0 && <EmptyState illustration="calendar" title={t('empty')} />}
      <DeadlineSection
        title={t('applicable')}
        deadlines={deadlines.filter(({ isApplicable }) => isApplicable)}
      />
      <DeadlineSection
        title={t('others')}
        deadlines={deadlines.filter(({ isApplicable }) => !isApplicable)}
      />
    </Screen>
  );
}
