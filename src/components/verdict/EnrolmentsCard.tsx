import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineItem } from '@/components/path/TimelineItem';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getCitation, getStartYear, type PathGap, type Verdict, type YearTrace } from '@/domain/eligibility';
import { describeYearTrace } from '@/domain/eligibility/wording';
import { useGapLabel } from '@/hooks/path/useGapLabel';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { SourceLink } from './SourceLink';

function YearItem({ entry, isLast }: { entry: YearTrace; isLast: boolean }): ReactNode {
  const { t } = useTranslation('verdict');
  const { t: translatePath } = useTranslation('path');
  const { enrolmentNumber, openCredits, creditsRecognised } = entry;
  const hasOwnRule = entry.articleRef !== getCitation(useRuleSet(), 'counted_enrolment').articleRef;
  const details = [
    describeYearTrace(entry, t),
    creditsRecognised > 0 && translatePath('timeline.recognised', { count: creditsRecognised }),
    openCredits > 0 && t('year.open', { count: openCredits }),
  ];
  return (
    <TimelineItem
      marker={enrolmentNumber ?? 'remove'}
      tone={enrolmentNumber === null ? 'incomplete' : 'link'}
      isLast={isLast}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {entry.label}
      </Text>
      <Text weight="semibold">
        {entry.programme} ·{' '}
        {translatePath('timeline.credits', { count: entry.creditsEarned, enrolled: entry.creditsEnrolled })}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {hasOwnRule && (
        <SourceLink sourceId={entry.sourceId} articleRef={entry.articleRef} isCompact className="-my-1.5" />
      )}
    </TimelineItem>
  );
}

function GapItem({ gap, isLast }: { gap: PathGap; isLast: boolean }): ReactNode {
  const { t } = useTranslation('path');
  const formatGap = useGapLabel();
  return (
    <TimelineItem marker="ellipsis-horizontal" tone="incomplete" isLast={isLast}>
      <Text variant="caption" color="onSurfaceVariant">
        {formatGap(gap)}
      </Text>
      <Text weight="semibold">{t('timeline.gap')}</Text>
    </TimelineItem>
  );
}

export function EnrolmentsCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const { years, gaps } = verdict.trace;
  return (
    <Card title={t('why.enrolments')}>
      <Text color="onSurfaceVariant">{t('why.enrolmentCount', { count: verdict.enrolmentCount })}</Text>
      <View>
        {years.map((entry, index) => {
          const nextEntry = years[index + 1];
          const gap =
            nextEntry?.label === entry.label
              ? undefined
              : gaps.find(({ firstLabel }) => getStartYear(firstLabel) === getStartYear(entry.label) + 1);
          return (
            <Fragment key={entry.yearId}>
              <YearItem entry={entry} isLast={!nextEntry && !gap} />
              {gap && <GapItem gap={gap} isLast={!nextEntry} />}
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}
