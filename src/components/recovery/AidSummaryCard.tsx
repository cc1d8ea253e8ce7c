import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { countAnsweredQuestions } from '@/domain/recovery/questionnaire';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useAidAnswers } from '@/hooks/recovery/useMatches';

export function AidSummaryCard({ possibleCount }: { possibleCount: number }): ReactNode {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation();
  const { aidEntries, aidQuestions } = useRuleSet();
  const [answers] = useAidAnswers();
  const answeredCount = countAnsweredQuestions(aidQuestions, answers);
  const progressText = t('aid.progress', { answeredCount, totalCount: aidQuestions.length });
  return (
    <Card tone="primary">
      <View accessible className="items-center">
        <Text variant="figure">{possibleCount}</Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t(possibleCount === aidEntries.length ? 'aid.totalCount' : 'aid.possibleCount', {
            count: possibleCount,
            totalCount: aidEntries.length,
          })}
        </Text>
      </View>
      {answeredCount > 0 && (
        <View className="gap-2">
          <ProgressBar progress={answeredCount / aidQuestions.length} label={progressText} />
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {progressText}
          </Text>
        </View>
      )}
      <Button
        label={t(answeredCount === 0 ? 'aid.answer' : 'aid.editAnswers')}
        variant={answeredCount === 0 ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('AidQuestions')}
      />
    </Card>
  );
}
