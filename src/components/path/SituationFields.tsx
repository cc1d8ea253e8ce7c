import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatAcademicYear, getParameter, type Situation } from '@/domain/eligibility';
import { listApplicableSituations } from '@/domain/path/yearFormValues';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { RecognitionDetails, SituationDetails } from './SituationDetails';

/** Collapsed, it still shows the situations that are switched on. */
export function SituationFields({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation('path');
  const ruleSet = useRuleSet();
  const [isExpanded, setIsExpanded] = useState(false);
  const { values, setValues } = form;
  const helpValues = {
    breakYearCount: getParameter(ruleSet, 'breakYearCount'),
    neutralisedYear: formatAcademicYear(getParameter(ruleSet, 'neutralisedStartYear')),
    veterinaryCredits: getParameter(ruleSet, 'veterinaryMinCredits'),
  };
  // Leaving out a bridging programme changes a master's verdict, and is common.
  const situations = listApplicableSituations(values, ruleSet).filter(
    (situation) => isExpanded || situation === 'passerelle' || values.situations.includes(situation),
  );

  function toggleSituation(situation: Situation, isOn: boolean): void {
    const others = values.situations.filter((code) => code !== situation);
    setValues({ situations: isOn ? [...others, situation] : others });
  }

  return (
    <ListGroup>
      <ListRow
        title={t('editor.situations')}
        subtitle={t('editor.situationsHint')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="link" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded || values.hasRecognisedCredits) && (
        <SwitchRow
          title={t('editor.hasRecognisedCredits')}
          subtitle={t('editor.hasRecognisedCreditsHint')}
          value={values.hasRecognisedCredits}
          onChange={(hasRecognisedCredits) => setValues({ hasRecognisedCredits })}
        />
      )}
      {values.hasRecognisedCredits && <RecognitionDetails form={form} />}
      {situations.map((situation) => (
        <Fragment key={situation}>
          <SwitchRow
            title={t(`situation.${situation}.question`)}
            subtitle={t(`situation.${situation}.help`, helpValues)}
            value={values.situations.includes(situation)}
            onChange={(isOn) => toggleSituation(situation, isOn)}
          />
          {values.situations.includes(situation) && <SituationDetails form={form} situation={situation} />}
        </Fragment>
      ))}
    </ListGroup>
  );
}
