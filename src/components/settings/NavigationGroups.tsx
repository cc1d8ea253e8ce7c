import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/records/useProfile';

export function MaintainerGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('groups.maintainer')}>
      <ListRow
        icon="construct"
        tone="atRisk"
        title={t('rows.rulesAdmin')}
        onPress={() => navigation.navigate('RulesAdmin')}
      />
      <ListRow
        icon="file-tray-full"
        tone="atRisk"
        title={t('rows.reportsInbox')}
        onPress={() => navigation.navigate('ReportsInbox')}
      />
    </ListGroup>
  );
}

export function StudiesGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { weeklyTargetHours } = useProfile();
  return (
    <ListGroup title={t('groups.studies')}>
      <ListRow
        icon="notifications"
        tone="atRisk"
        title={t('rows.reminders')}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <ListRow
        icon="speedometer"
        tone="eligible"
        title={t('rows.weeklyTarget')}
        value={t('rows.weeklyTargetValue', { hours: weeklyTargetHours })}
        onPress={() => navigation.navigate('WeeklyTarget')}
      />
      <ListRow
        icon="id-card"
        tone="incomplete"
        title={t('rows.eligibilityQuestions')}
        subtitle={t('rows.eligibilityQuestionsHint')}
        onPress={() => navigation.navigate('EligibilityQuestions')}
      />
    </ListGroup>
  );
}

export function HelpGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('groups.help')}>
      <ListRow
        icon="chatbubble-ellipses"
        tone="incomplete"
        title={t('rows.report')}
        subtitle={t('rows.reportHint')}
        onPress={() => navigation.navigate('ReportForm', { origin: 'Settings' })}
      />
      <ListRow
        icon="chatbubbles"
        tone="incomplete"
        title={t('rows.myReports')}
        onPress={() => navigation.navigate('MyReports')}
      />
      <ListRow
        icon="information-circle"
        tone="incomplete"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
