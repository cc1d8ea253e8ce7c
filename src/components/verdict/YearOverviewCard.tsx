import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { KpiRow } from '@/components/ui/KpiRow';
import { Text } from '@/components/ui/Text';
import { findNextMilestone, getProgrammeSizes, type Verdict } from '@/domain/eligibility';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useProgrammeLabel } from '@/hooks/verdict/useProgrammeLabel';

import { CreditBar } from './CreditBar';

/** The latest year of the verdict's cycle, and the progress through its programme. */
export function YearOverviewCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const formatProgramme = useProgrammeLabel();
  const ruleSet = useRuleSet();
  const cycleYears = usePathSummary().filter(({ year }) => year.cycle === verdict.programme?.cycle);
  const summary = cycleYears.at(-1);
  if (!summary) return null;

  const { year, programme, held } = summary;
  const sizes = getProgrammeSizes(programme, ruleSet);
  const unmetMilestones = verdict.upcomingMilestones.filter((milestone) => milestone.missing > 0);
  const unmetMilestone = verdict.missing > 0 ? verdict.milestone : findNextMilestone(unmetMilestones);
  const missing = unmetMilestone?.missing ?? 0;
  const hasChangedProgramme = cycleYears.some(
    (other) => other.programme !== programme && !other.programme.hasDegree,
  );
  const figures = [
    { value: String(summary.creditsEarned), label: t('overview.earned') },
    { value: String(year.creditsEnrolled), label: t('overview.enrolled') },
    ...(verdict.milestone
      ? [{ value: String(missing), label: t('overview.missing', { count: missing }) }]
      : []),
  ];
  const hasOpenBridging = sizes.bridging > 0 && !programme.hasDegree;
  const programmeSize = sizes.total - sizes.bridging;
  const notes = [
    verdict.status === 'eligible' &&
      verdict.milestone &&
      unmetMilestone &&
      t('overview.missingFor', { year: unmetMilestone.dueYear }),
    hasOpenBridging && t('overview.bridgingIncluded'),
    hasChangedProgramme && !programme.hasDegree && t('overview.changed'),
  ].filter(Boolean);
  return (
    <Card title={t('overview.title', { year: year.label })}>
      <KpiRow items={figures} />
      <CreditBar
        label={formatProgramme(programme)}
        credits={programme.hasDegree ? programmeSize : held.total - held.bridging}
        required={programmeSize}
      />
      {hasOpenBridging && (
        <CreditBar label={t('overview.bridging')} credits={held.bridging} required={sizes.bridging} />
      )}
      {sizes.block_1 > 0 && !programme.hasDegree && (
        <CreditBar label={t('overview.blockOne')} credits={held.block_1} required={sizes.block_1} />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
