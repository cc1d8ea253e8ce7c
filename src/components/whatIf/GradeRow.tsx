import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperInput } from '@/components/courses/StepperInput';
import { StepperTile } from '@/components/courses/StepperTile';
import { Stepper } from '@/components/ui/Stepper';
import { getParameter } from '@/domain/eligibility';
import { isPassingGrade, parseGrade, type OpenUnit } from '@/domain/planning/projection';
import { useDescribeCredits } from '@/hooks/courses/useDescribeCredits';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useUnitName } from '@/hooks/whatIf/useUnitName';

import { UnitDot } from './UnitDot';

interface GradeRowProps {
  unit: OpenUnit;
  text: string;
  onChange: (key: string, text: string) => void;
}

/** Memoised, so that a keystroke renders one row and not all of them. */
export const GradeRow = memo(function GradeRow({ unit, text, onChange }: GradeRowProps): ReactNode {
  const { t } = useTranslation(['whatIf', 'common']);
  const describeCredits = useDescribeCredits();
  const ruleSet = useRuleSet();
  const maxGrade = getParameter(ruleSet, 'maxGrade');
  const grade = parseGrade(text, ruleSet);
  // Without a grade, "+" gives the lowest pass and "−" the highest failure.
  const stepperValue = grade ?? getParameter(ruleSet, 'passGrade') - 0.5;
  const name = useUnitName()(unit);
  const label = t('grade', { name });

  return (
    <StepperTile
      title={name}
      subtitle={unit.subject ? describeCredits(unit) : t('unlisted.hint', { count: unit.credits })}
      leading={<UnitDot unit={unit} />}
      error={grade === null && text.trim() !== '' ? t('gradeInvalid', { maxGrade }) : undefined}
    >
      <Stepper
        label={label}
        value={stepperValue}
        min={0}
        max={maxGrade}
        onChange={(value) =>
          onChange(unit.key, String(value > stepperValue ? Math.floor(value) : Math.ceil(value)))
        }
      >
        <StepperInput
          label={label}
          inputMode="decimal"
          color={grade !== null && isPassingGrade(grade, ruleSet) ? 'eligible' : 'notEligible'}
          value={text}
          onChangeText={(nextText) => onChange(unit.key, nextText)}
        />
      </Stepper>
    </StepperTile>
  );
});
