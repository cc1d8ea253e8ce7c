import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ConditionResult } from '@/domain/recovery/matcher';
import { useMatchReasons } from '@/hooks/recovery/useMatchReasons';

import { ANSWER_STYLES } from './matchStyles';

export function MatchReasons({ conditions }: { conditions: ConditionResult[] }): ReactNode {
  const { t } = useTranslation('recovery');
  const reasons = useMatchReasons()(conditions);
  return (
    <Card title={t('matches.why')}>
      {reasons.map(({ answer, text }) => (
        <View
          key={text}
          accessible
          role="img"
          aria-label={`${t(`matches.answers.${answer}`)}. ${text}`}
          className="flex-row gap-3"
        >
          <Icon name={ANSWER_STYLES[answer].icon} color={ANSWER_STYLES[answer].tone} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
