import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getLatestAnswerTime } from '@/domain/reports/report';
import { useLastReadAnswerTime, useOwnReports } from '@/hooks/reports/useOwnReports';

/** Renders nothing unless an answer has not been read on this device. */
export function ReportAnswerNotice(): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { data: reports = [] } = useOwnReports();
  const [lastReadTime] = useLastReadAnswerTime();
  if (getLatestAnswerTime(reports) <= lastReadTime) return null;
  return (
    <ListGroup>
      <ListRow
        icon="chatbubbles"
        tone="eligible"
        title={t('notice.title')}
        subtitle={t('notice.subtitle')}
        onPress={() => navigation.navigate('MyReports')}
      />
    </ListGroup>
  );
}
