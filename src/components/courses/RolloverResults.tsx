import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Rollover } from '@/domain/planning/rollover';
import type { RolloverForm } from '@/hooks/courses/useRolloverForm';
import { useUnitName } from '@/hooks/whatIf/useUnitName';

import { IntegerField } from './IntegerField';

export function RolloverResults({ rollover, form }: { rollover: Rollover; form: RolloverForm }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const getUnitName = useUnitName();
  const { units, pastLabel } = rollover;
  const { earnedCredits } = form;
  const subjects = units.flatMap(({ subject }) => subject ?? []);
  const unlistedUnits = units.filter(({ subject }) => subject === null);
  const setEarnedCredits = (key: string, credits: number): void =>
    form.setAnswers({ earnedCredits: { ...earnedCredits, [key]: credits } });

  return (
    <>
      {subjects.length > 0 && (
        <ListGroup title={t('rollover.results', { year: pastLabel })}>
          {subjects.map(({ id, name, credits }) => (
            <SwitchRow
              key={id}
              title={name}
              subtitle={`${t('common:credits', { count: credits })} · ${t(earnedCredits[id] ? 'status.passed' : 'rollover.notPassed')}`}
              value={Boolean(earnedCredits[id])}
              onChange={(isPassed) => setEarnedCredits(id, isPassed ? credits : 0)}
            />
          ))}
        </ListGroup>
      )}
      {subjects.length > 0 && form.ambiguousCredits > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('rollover.overlap')}
            subtitle={t('rollover.overlapHint', {
              earned: t('common:credits', { count: form.ambiguousCredits }),
            })}
            value={form.deductsOverlap}
            onChange={(deductsOverlap) => form.setAnswers({ deductsOverlap })}
          />
        </ListGroup>
      )}
      {unlistedUnits.length > 0 && (
        <SectionTitle>{t('rollover.unlistedResults', { year: pastLabel })}</SectionTitle>
      )}
      {unlistedUnits.map((unit) => (
        <IntegerField
          key={unit.key}
          label={getUnitName(unit)}
          subtitle={t('rollover.unlistedMax', { credits: t('common:credits', { count: unit.credits }) })}
          min={0}
          max={unit.credits}
          value={earnedCredits[unit.key] ?? 0}
          onChange={(value) => setEarnedCredits(unit.key, value)}
        />
      ))}
      {form.closedYears.map(({ year, creditsEarned }) => (
        <Notice
          key={year.id}
          icon="ribbon-outline"
          title={t('rollover.total', { count: creditsEarned, enrolled: year.creditsEnrolled })}
          message={`${year.programme} · ${pastLabel}`}
        />
      ))}
    </>
  );
}
