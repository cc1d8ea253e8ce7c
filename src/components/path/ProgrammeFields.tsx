import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListGroup } from '@/components/ui/ListGroup';
import { listProgrammeSizes, toProgrammeKey } from '@/domain/eligibility';
import { getDefaultProgrammeCredits } from '@/domain/path/yearFormValues';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { ProgrammeNameField } from './ProgrammeNameField';
import { SituationSwitch } from './SituationSwitch';

const CYCLES = ['bachelor', 'master', 'agregation'] as const;

export function ProgrammeFields({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation(['path', 'common']);
  const ruleSet = useRuleSet();
  const { values, setValues } = form;
  const others = usePathSummary().filter(({ year }) => year.id !== form.year.id);
  const nameKey = toProgrammeKey(values.programme);
  const previous = others
    .filter(({ year, startYear }) => year.cycle === values.cycle && startYear < values.startYear)
    .at(-1);
  const isChange =
    previous && !previous.programme.hasDegree && nameKey !== '' && previous.programme.nameKey !== nameKey;

  return (
    <>
      <Controller
        control={form.control}
        name="programme"
        render={({ field }) => (
          <ProgrammeNameField
            ref={field.ref}
            label={t('editor.programme')}
            hint={
              isChange
                ? t('editor.programmeChanged', { previous: previous.year.programme })
                : t('editor.programmeHint')
            }
            error={form.getErrorMessage('programme')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ChoiceChips
        label={t('editor.cycle')}
        options={CYCLES.map((value) => ({ value, label: t(`cycle.${value}`) }))}
        value={values.cycle}
        onChange={(cycle) => {
          if (cycle !== values.cycle)
            setValues({ cycle, programmeCredits: getDefaultProgrammeCredits(cycle) });
        }}
      />
      <ChoiceChips
        label={t('editor.programmeCredits')}
        hint={t(`editor.sizeHint.${values.cycle}`)}
        options={listProgrammeSizes(ruleSet, values.cycle).map((value) => ({
          value,
          label: t('common:credits', { count: value }),
        }))}
        value={values.programmeCredits}
        onChange={(programmeCredits) => setValues({ programmeCredits })}
      />
      {form.programmeSituations.length > 0 && (
        <ListGroup>
          {form.programmeSituations.map((situation) => (
            <SituationSwitch key={situation} form={form} situation={situation} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
