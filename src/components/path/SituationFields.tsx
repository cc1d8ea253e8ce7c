import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { listApplicableSituations } from '@/domain/path/yearFormValues';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { RecognitionDetails } from './SituationDetails';
import { SituationSwitch } from './SituationSwitch';

/** Collapsed, it still shows the situations that are switched on. */
export function SituationFields({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation('path');
  const ruleSet = useRuleSet();
  const [isExpanded, setIsExpanded] = useState(false);
  const { values, setValues } = form;
  const situations = listApplicableSituations(values, ruleSet).filter(
    (situation) =>
      !form.programmeSituations.includes(situation) && (isExpanded || values.situations.includes(situation)),
  );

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
        <SituationSwitch key={situation} form={form} situation={situation} />
      ))}
    </ListGroup>
  );
}
