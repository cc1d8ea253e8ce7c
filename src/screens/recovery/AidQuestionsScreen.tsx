import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { isPossibleMatch } from '@/domain/recovery/matcher';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useAidAnswers, useAidMatches } from '@/hooks/recovery/useMatches';

// No option has an empty code, so this answer leaves the question's facts unknown.
const UNKNOWN_ANSWER = '';

export function AidQuestionsScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const { aidQuestions } = useRuleSet();
  const [answers, setAnswer] = useAidAnswers();
  const possibleCount = useAidMatches().filter(isPossibleMatch).length;
  return (
    <Screen
      title={t('aid.questionsTitle')}
      exit="close"
      footer={
        <Button label={t('aid.showResults', { count: possibleCount })} onPress={() => navigation.goBack()} />
      }
    >
      <Notice icon="lock-closed-outline" message={t('aid.privacy')} />
      <View className="gap-6 pt-2">
        {aidQuestions.map(({ code, title, description, options }) => (
          <ChoiceChips
            key={code}
            label={localize(title)}
            hint={description ? localize(description) : undefined}
            options={[
              ...options.map((option) => ({ value: option.code, label: localize(option.label) })),
              { value: UNKNOWN_ANSWER, label: t('aid.unknownAnswer') },
            ]}
            value={answers[code] ?? null}
            onChange={(optionCode) => setAnswer(code, optionCode)}
          />
        ))}
      </View>
    </Screen>
  );
}
