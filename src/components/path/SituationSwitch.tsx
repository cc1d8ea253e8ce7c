import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatAcademicYear, getParameter, type Situation } from '@/domain/eligibility';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { SituationDetails } from './SituationDetails';

export function SituationSwitch({ form, situation }: { form: YearForm; situation: Situation }): ReactNode {
  const { t } = useTranslation('path');
  const ruleSet = useRuleSet();
  const isOn = form.values.situations.includes(situation);
  const otherSituations = form.values.situations.filter((code) => code !== situation);
  const help = t(`situation.${situation}.help`, {
    breakYearCount: getParameter(ruleSet, 'breakYearCount'),
    neutralisedYear: formatAcademicYear(getParameter(ruleSet, 'neutralisedStartYear')),
    veterinaryCredits: getParameter(ruleSet, 'veterinaryMinCredits'),
  });
  return (
    <>
      <SwitchRow
        title={t(`situation.${situation}.question`)}
        subtitle={help}
        value={isOn}
        onChange={(value) =>
          form.setValues({ situations: value ? [...otherSituations, situation] : otherSituations })
        }
      />
      {isOn && <SituationDetails form={form} situation={situation} />}
    </>
  );
}
