import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { Verdict } from '@/domain/eligibility';
import {
  formatGrade,
  parseGrade,
  projectVerdict,
  type Grades,
  type OpenUnit,
} from '@/domain/planning/projection';
import type { Simulation } from '@/domain/records';
import { useFormatters } from '@/hooks/app/useFormatters';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { useGradeDraft } from './useGradeDraft';

interface WhatIf {
  texts: Record<string, string>;
  /** The readable ones among `texts`. */
  grades: Grades;
  hasInvalidGrade: boolean;
  projected: Verdict;
  openedSimulation: Simulation | undefined;
  setText: (key: string, text: string) => void;
  setSimulationId: (simulationId: string) => void;
  /** Replaces every grade, and offers to undo that. */
  replaceGrades: (replacement: { grades: Grades; id?: string }) => void;
}

export function useWhatIf(units: OpenUnit[]): WhatIf {
  const { t } = useTranslation(['whatIf', 'common']);
  const { language } = useFormatters();
  const showToast = useShowToast();
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const simulations = useRecords('simulation');
  const [draft, setDraft] = useGradeDraft();

  const projection = useMemo(() => {
    const typedGrades = units
      .filter(({ key }) => draft.texts[key]?.trim())
      .map(({ key }) => ({ key, grade: parseGrade(draft.texts[key] ?? '', ruleSet) }));
    const grades: Grades = Object.fromEntries(
      typedGrades.flatMap(({ key, grade }) => (grade === null ? [] : [[key, grade]])),
    );
    return {
      grades,
      hasInvalidGrade: typedGrades.some(({ grade }) => grade === null),
      projected: projectVerdict(input, units, grades, ruleSet),
    };
  }, [draft.texts, input, units, ruleSet]);

  // The callbacks keep their identity across keystrokes, so that memoised rows and lists do not render.
  const latestDraft = useRef(draft);
  useEffect(() => {
    latestDraft.current = draft;
  }, [draft]);

  const setText = useCallback<WhatIf['setText']>(
    (key, text) => setDraft((current) => ({ ...current, texts: { ...current.texts, [key]: text } })),
    [setDraft],
  );
  const replaceGrades = useCallback<WhatIf['replaceGrades']>(
    ({ grades, id }) => {
      const previousDraft = latestDraft.current;
      const texts = Object.entries(grades).map(
        ([key, grade]) => [key, formatGrade(grade, language)] as const,
      );
      setDraft({ texts: Object.fromEntries(texts), simulationId: id ?? null });
      showToast({
        message: t(texts.length > 0 ? 'replaced' : 'cleared'),
        action: { label: t('common:actions.undo'), onPress: () => setDraft(previousDraft) },
      });
    },
    [language, setDraft, showToast, t],
  );

  return {
    ...projection,
    texts: draft.texts,
    openedSimulation: simulations.find(
      ({ id, yearId }) => id === draft.simulationId && units.some((unit) => unit.yearId === yearId),
    ),
    setText,
    setSimulationId: (simulationId) => setDraft((current) => ({ ...current, simulationId })),
    replaceGrades,
  };
}
