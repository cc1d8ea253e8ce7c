import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Report } from '@/domain/reports/report';

import { ContextBadges } from './ContextBadges';
import { ReportHeading } from './ReportHeading';

export function InboxTile({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tile
      className="gap-3"
      onPress={() => navigation.navigate('ReportReview', { status: report.status, id: report.id })}
    >
      <ReportHeading report={report} />
      <Text numberOfLines={3}>{report.text}</Text>
      <ContextBadges {...report} />
    </Tile>
  );
}
