import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerdictHistory } from '@/components/admin/VerdictHistory';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { EnrolmentsCard } from '@/components/verdict/EnrolmentsCard';
import { ExtraEnrolmentsCard } from '@/components/verdict/ExtraEnrolmentsCard';
import { JuryNotice } from '@/components/verdict/JuryNotice';
import { MilestonesCard } from '@/components/verdict/MilestonesCard';
import { NoticeList } from '@/components/verdict/NoticeList';
import { OtherCycleCard } from '@/components/verdict/OtherCycleCard';
import { ReasonCard } from '@/components/verdict/ReasonCard';
import { ReportErrorRow } from '@/components/verdict/ReportErrorRow';
import { SourcesCard } from '@/components/verdict/SourcesCard';
import { useVerdict } from '@/hooks/verdict/useVerdict';

export function ExplanationScreen(): ReactNode {
  const { t } = useTranslation('verdict');
  const verdict = useVerdict();
  const { trace, notices, otherCycleVerdict } = verdict;
  return (
    <Screen title={t('why.title')}>
      <ReasonCard verdict={verdict} />
      {trace.years.length > 0 && <EnrolmentsCard verdict={verdict} />}
      {trace.extraEnrolments.length > 0 && <ExtraEnrolmentsCard verdict={verdict} />}
      <MilestonesCard verdict={verdict} />
      <JuryNotice verdict={verdict} />
      {otherCycleVerdict && (
        <>
          <OtherCycleCard verdict={otherCycleVerdict} />
          <MilestonesCard verdict={otherCycleVerdict} />
        </>
      )}
      {notices.length > 0 && <NoticeList notices={notices} />}
      <VerdictHistory />
      <SourcesCard />
      <ListGroup>
        <ReportErrorRow origin="Explanation" />
      </ListGroup>
    </Screen>
  );
}
