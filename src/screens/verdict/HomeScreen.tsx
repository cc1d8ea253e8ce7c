import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnrolmentCard } from '@/components/courses/EnrolmentCard';
import { ListingWarnings } from '@/components/courses/ListingWarnings';
import { YearRolloverCard } from '@/components/courses/YearRolloverCard';
import { ReminderInvitation } from '@/components/deadlines/ReminderInvitation';
import { UpcomingDates } from '@/components/deadlines/UpcomingDates';
import { CurrentRefusalCard } from '@/components/recovery/refusal/CurrentRefusalCard';
import { ReportAnswerNotice } from '@/components/reports/ReportAnswerNotice';
import { SyncNotices } from '@/components/settings/SyncNotices';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { HomeLinks } from '@/components/verdict/HomeLinks';
import { OtherCycleCard } from '@/components/verdict/OtherCycleCard';
import { VerdictAssumptions } from '@/components/verdict/VerdictAssumptions';
import { VerdictCard } from '@/components/verdict/VerdictCard';
import { YearOverviewCard } from '@/components/verdict/YearOverviewCard';
import { usePathSetup } from '@/hooks/path/usePathSetup';
import { useVerdict } from '@/hooks/verdict/useVerdict';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const verdict = useVerdict();
  const isComplete = verdict.status !== 'incomplete';
  usePathSetup();
  return (
    <Screen
      title={t('home.title')}
      overline={isComplete ? t('home.overline', { year: verdict.targetYear }) : undefined}
      exit="none"
      actions={
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SyncNotices />
      <CurrentRefusalCard />
      <YearRolloverCard />
      <VerdictCard verdict={verdict} />
      {verdict.otherCycleVerdict && <OtherCycleCard verdict={verdict.otherCycleVerdict} />}
      <EnrolmentCard />
      <ListingWarnings />
      <ReportAnswerNotice />
      {isComplete && <VerdictAssumptions verdict={verdict} />}
      <UpcomingDates />
      {isComplete && <YearOverviewCard verdict={verdict} />}
      <ReminderInvitation />
      <HomeLinks />
    </Screen>
  );
}
