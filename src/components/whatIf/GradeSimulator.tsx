import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingWarnings } from '@/components/courses/ListingWarnings';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import { STATUS_STYLES } from '@/components/verdict/statusStyles';
import { useShowToast } from '@/contexts/ToastContext';
import type { Verdict } from '@/domain/eligibility';
import { describeNeed } from '@/domain/eligibility/wording';
import { createBorderlineGrades, type OpenUnit } from '@/domain/planning/projection';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useWhatIf } from '@/hooks/whatIf/useWhatIf';

import { GradeRow } from './GradeRow';
import { MinimumSheet } from './MinimumSheet';
import { ProjectionCard } from './ProjectionCard';
import { SaveSimulationSheet } from './SaveSimulationSheet';
import { SettledSubjects } from './SettledSubjects';
import { SimulationList } from './SimulationList';

/** The scroll offset from which the card's own badge has left the screen. */
const BADGE_SCROLL_OFFSET = 56;
/** About as many rows as fit on screen below the projection. */
const INITIAL_ROW_COUNT = 4;

interface GradeSimulatorProps {
  verdict: Verdict;
  units: OpenUnit[];
  yearId: string;
}

export function GradeSimulator({ verdict, units, yearId }: GradeSimulatorProps): ReactNode {
  const { t } = useTranslation('whatIf');
  const { t: tVerdict } = useTranslation('verdict');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  const ruleSet = useRuleSet();
  const {
    texts,
    grades,
    hasInvalidGrade,
    projected,
    openedSimulation,
    setText,
    setSimulationId,
    replaceGrades,
  } = useWhatIf(units);
  const [openSheet, setOpenSheet] = useState<'minimum' | 'save' | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasGrades = Object.keys(grades).length > 0;
  const closeSheet = (): void => setOpenSheet(null);

  function applyMinimum(passedUnits: OpenUnit[]): void {
    closeSheet();
    replaceGrades({ grades: createBorderlineGrades(units, passedUnits, ruleSet) });
  }

  function finishSaving(simulationId: string): void {
    closeSheet();
    setSimulationId(simulationId);
    showToast({ message: t('simulations.saved') });
  }

  function renderRow(unit: OpenUnit): ReactNode {
    return <GradeRow key={unit.key} unit={unit} text={texts[unit.key] ?? ''} onChange={setText} />;
  }

  return (
    <Screen
      title={t('title')}
      overline={openedSimulation?.name}
      // The header does not scroll, so the result stays visible beside any row.
      actions={
        hasGrades && isScrolled && !hasLargeText && <StatusBadge status={projected.status} size="small" />
      }
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > BADGE_SCROLL_OFFSET)}
      footer={
        <Button
          label={t('simulations.save')}
          isDisabled={!hasGrades || hasInvalidGrade}
          onPress={() => setOpenSheet('save')}
        />
      }
    >
      <ListingWarnings />
      <ProjectionCard current={verdict} projected={projected} hasGrades={hasGrades} />
      <View className="flex-row flex-wrap gap-2">
        <Chip icon="sparkles" label={t('minimum.open')} onPress={() => setOpenSheet('minimum')} />
        <Chip
          icon="git-branch-outline"
          label={t('scenarios.open')}
          onPress={() => navigation.navigate('Scenarios')}
        />
      </View>
      {units.slice(0, INITIAL_ROW_COUNT).map(renderRow)}
      <Deferred>
        {units.slice(INITIAL_ROW_COUNT).map(renderRow)}
        {hasGrades && (
          <Notice {...STATUS_STYLES[projected.status]} message={describeNeed(projected, tVerdict)} />
        )}
        {hasGrades && (
          <Button variant="ghost" label={t('clear')} onPress={() => replaceGrades({ grades: {} })} />
        )}
        <SettledSubjects />
        <SimulationList onOpen={replaceGrades} />
      </Deferred>
      {openSheet === 'minimum' && (
        <MinimumSheet verdict={verdict} onApply={applyMinimum} onClose={closeSheet} />
      )}
      {openSheet === 'save' && (
        <SaveSimulationSheet
          content={{ yearId, grades, resultStatus: projected.status }}
          openedSimulation={openedSimulation}
          onSaved={finishSaving}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
