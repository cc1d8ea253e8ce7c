import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import type { Verdict } from '@/domain/eligibility';
import { describeNeed } from '@/domain/eligibility/wording';
import { findMinimumToPass, type MinimumToPass } from '@/domain/planning/minimumToPass';
import type { OpenUnit } from '@/domain/planning/projection';
import { useDescribeCredits } from '@/hooks/courses/useDescribeCredits';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useUnitName } from '@/hooks/whatIf/useUnitName';

import { UnitDot } from './UnitDot';

function MinimumUnits({ minimum, year }: { minimum: MinimumToPass; year: string }): ReactNode {
  const { t } = useTranslation(['whatIf', 'common']);
  const describeCredits = useDescribeCredits();
  const getUnitName = useUnitName();
  return (
    <>
      <View accessible className="px-1">
        <Text variant="display">{t('common:credits', { count: minimum.credits })}</Text>
        <Text color="onSurfaceVariant">{t('minimum.found', { year })}</Text>
      </View>
      <ListGroup>
        {minimum.units.map((unit) => (
          <ListRow
            key={unit.key}
            leading={<UnitDot unit={unit} />}
            title={getUnitName(unit)}
            subtitle={
              unit.subject
                ? describeCredits(unit)
                : t('minimum.unlisted', { credits: t('common:credits', { count: unit.credits }) })
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant" className="px-1">
        {t('minimum.caution')}
      </Text>
    </>
  );
}

interface MinimumSheetProps {
  verdict: Verdict;
  onApply: (passedUnits: OpenUnit[]) => void;
  onClose: () => void;
}

export function MinimumSheet({ verdict, onApply, onClose }: MinimumSheetProps): ReactNode {
  const { t } = useTranslation('whatIf');
  const { t: tVerdict } = useTranslation('verdict');
  const year = verdict.targetYear;
  const navigation = useNavigation();
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const minimum = useMemo(() => findMinimumToPass(input, ruleSet), [input, ruleSet]);

  function openPlan(): void {
    onClose();
    navigation.navigate('RecoveryPlan', undefined, { pop: true });
  }

  function renderAction(): ReactNode {
    if (!minimum) return <Button label={t('minimum.showPlan')} onPress={openPlan} />;
    return (
      minimum.credits > 0 && <Button label={t('minimum.apply')} onPress={() => onApply(minimum.units)} />
    );
  }

  return (
    <Sheet isOpen title={t('minimum.title')} onClose={onClose} footer={renderAction()}>
      {!minimum && (
        <Notice
          icon="compass-outline"
          message={
            verdict.reason === 'jury_decision'
              ? describeNeed(verdict, tVerdict)
              : t('minimum.unreachable', { year })
          }
        />
      )}
      {minimum?.credits === 0 && (
        <Notice icon="checkmark-circle" tone="eligible" message={t('minimum.eligible', { year })} />
      )}
      {minimum && minimum.credits > 0 && <MinimumUnits minimum={minimum} year={year} />}
      <Disclaimer />
    </Sheet>
  );
}
