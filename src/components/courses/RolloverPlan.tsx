import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/ui/choice';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_ANNUAL_CREDITS } from '@/domain/path/yearForm';
import type { Rollover } from '@/domain/planning/rollover';
import type { RolloverForm, YearPlan } from '@/hooks/courses/useRolloverForm';

import { IntegerField } from './IntegerField';

export function RolloverPlan({ rollover, form }: { rollover: Rollover; form: RolloverForm }): ReactNode {
  const { t } = useTranslation('courses');
  const { continuations, enrolledCredits, plan, setAnswers } = form;
  const pastYears = continuations.map(({ pastYear }) => pastYear.year);
  const unpassedNames = continuations.flatMap(({ unpassedSubjects }) =>
    unpassedSubjects.map(({ name }) => name),
  );
  const title = t('rollover.plan', { year: rollover.currentLabel });
  const options: ChoiceOption<YearPlan>[] = [
    {
      value: 'same',
      label: t('rollover.same', { programme: pastYears.map(({ programme }) => programme).join(', ') }),
      description: t('rollover.sameHint'),
    },
    { value: 'other', label: t('rollover.other') },
    { value: 'none', label: t('rollover.notEnrolled') },
  ];

  return (
    <>
      {!rollover.hasCurrentYear && (
        <>
          <SectionTitle>{title}</SectionTitle>
          <ChoiceList
            label={title}
            isLabelHidden
            options={options.filter(({ value }) => value !== 'same' || pastYears.length > 0)}
            value={plan}
            onChange={(value) => setAnswers({ plan: value })}
          />
          {plan === 'same' &&
            pastYears.map(({ id, programme }) => (
              <IntegerField
                key={id}
                label={t('rollover.enrolled')}
                subtitle={programme}
                min={1}
                max={MAX_ANNUAL_CREDITS}
                value={enrolledCredits[id] ?? NaN}
                onChange={(value) => setAnswers({ enrolledCredits: { ...enrolledCredits, [id]: value } })}
              />
            ))}
        </>
      )}
      {plan === 'same' && unpassedNames.length > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('rollover.carry', { count: unpassedNames.length })}
            subtitle={unpassedNames.join(', ')}
            value={form.carriesSubjects}
            onChange={(carriesSubjects) => setAnswers({ carriesSubjects })}
          />
        </ListGroup>
      )}
    </>
  );
}
