import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getCurrentStartYear } from '@/domain/eligibility';
import { useToday } from '@/hooks/calendar/useToday';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { CreditField } from './CreditField';

export function ResultFields({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation(['path', 'common']);
  const { values, summary, subjectCredits } = form;
  const isPast = values.startYear < getCurrentStartYear(useToday(), useRuleSet());
  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          {(['creditsEnrolled', 'creditsEarned'] as const).map((name) => (
            <View key={name} className="grow basis-40">
              <CreditField form={form} name={name} label={t(`editor.${name}`)} />
            </View>
          ))}
        </View>
        <Text variant="caption" color="onSurfaceVariant" className="px-1">
          {t('editor.creditsHint')}
          {!isPast && values.creditsEarned === '' && ` ${t('editor.noResultsHint')}`}
          {subjectCredits.total > 0 && ` ${t('editor.subjectCredits', { count: subjectCredits.total })}`}
        </Text>
      </View>
      {summary.requiresBlockOneCredits && (
        <CreditField
          form={form}
          name="blockOneCreditsEarned"
          label={t('editor.blockOneCreditsEarned')}
          hint={t('editor.shareHint', { count: summary.heldBefore.block_1 })}
        />
      )}
      {summary.requiresBridgingCredits && (
        <CreditField
          form={form}
          name="bridgingCreditsEarned"
          label={t('editor.bridgingCreditsEarned')}
          hint={t('editor.shareHint', { count: summary.heldBefore.bridging })}
        />
      )}
      <ListGroup>
        {!isPast && (
          <SwitchRow
            title={t('editor.hasExamsRemaining')}
            subtitle={t('editor.hasExamsRemainingHint')}
            value={values.hasExamsRemaining}
            onChange={(hasExamsRemaining) => form.setValues({ hasExamsRemaining })}
          />
        )}
        <ListRow title={t('editor.cumulative')} value={t('common:credits', { count: summary.held.total })} />
      </ListGroup>
    </>
  );
}
