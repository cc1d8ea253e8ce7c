import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import type { UpcomingDeadline } from '@/domain/deadlines/deadlines';
import { useFormatters } from '@/hooks/app/useFormatters';

import { DeadlineRow } from './DeadlineRow';

export function DeadlineSection({
  title,
  deadlines,
}: {
  title: string;
  deadlines: UpcomingDeadline[];
}): ReactNode {
  const { localize } = useFormatters();
  if (deadlines.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {deadlines.map((deadline) => (
        <ListGroup key={deadline.code}>
          <DeadlineRow deadline={deadline} />
          <View className="px-4">
            <Text color="onSurfaceVariant">{localize(deadline.description)}</Text>
            <SourceLink sourceId={deadline.sourceId} articleRef={deadline.articleRef} />
          </View>
        </ListGroup>
      ))}
    </>
  );
}
