import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/domain/records';
import type { Answer } from '@/domain/recovery/matcher';
import { useFormatters } from '@/hooks/app/useFormatters';

import { ANSWER_STYLES } from './matchStyles';

interface EntrySummaryProps {
  entry: Schemas['AidEntry'] | Schemas['Exemption'];
  answer: Answer;
  answerLabel: string;
}

export function EntrySummary({ entry, answer, answerLabel }: EntrySummaryProps): ReactNode {
  const { localize } = useFormatters();
  return (
    <Card tone={answer === 'no' ? undefined : ANSWER_STYLES[answer].tone}>
      <View className="flex-row">
        <Badge label={answerLabel} {...ANSWER_STYLES[answer]} />
      </View>
      <Text variant="title" role="heading">
        {localize(entry.title)}
      </Text>
      <Text>{localize(entry.description)}</Text>
    </Card>
  );
}
