import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import type { Verdict } from '@/domain/eligibility';
import {
  describeExtraEnrolment,
  describeMilestone,
  describeNeed,
  describeNotice,
} from '@/domain/eligibility/wording';
import { listScenarioNotices, type ScenarioOutcome } from '@/domain/planning/scenarios';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import type { ScenarioKind } from './ScenarioComparison';

interface ScenarioCardProps {
  kind: ScenarioKind;
  outcome: ScenarioOutcome;
}

function ExtraEnrolments({ verdict: { trace, extraEnrolmentCount } }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  if (extraEnrolmentCount === 0) return null;
  return (
    <View className="items-start gap-1">
      {trace.extraEnrolments.map((extra) => (
        <Text key={`${extra.situation} ${extra.yearLabel}`} weight="medium">
          {describeExtraEnrolment(extra, t)}
        </Text>
      ))}
      <Text color="onSurfaceVariant">{t('why.extraEffect', { count: extraEnrolmentCount })}</Text>
    </View>
  );
}

/** What the student still needs; one line for each cycle of a year that has two. */
function Needs({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const { t: tPath } = useTranslation('path');
  if (!verdict.otherCycleVerdict) return <Text>{describeNeed(verdict, t)}</Text>;
  return [verdict, verdict.otherCycleVerdict].map((cycleVerdict, index) => (
    <View key={index}>
      {cycleVerdict.programme && (
        <Text weight="medium">{tPath(`cycle.${cycleVerdict.programme.cycle}`)}</Text>
      )}
      <Text>{describeNeed(cycleVerdict, t)}</Text>
    </View>
  ));
}

/** Its children are the scenario's controls. */
export function ScenarioCard({
  kind,
  outcome: { verdict, nextMilestone },
  children,
}: PropsWithChildren<ScenarioCardProps>): ReactNode {
  const { t } = useTranslation('whatIf');
  const { t: tVerdict } = useTranslation('verdict');
  const ruleSet = useRuleSet();
  const notices = listScenarioNotices(verdict, useVerdict());
  // For an eligible student, the sentence is about the next milestone and not the one that is met.
  const citation = (verdict.reason === 'milestone_met' && nextMilestone) || verdict;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {t(`scenarios.name.${kind}`)}
        </Text>
        <StatusBadge status={verdict.status} size="small" />
      </View>
      <ExtraEnrolments verdict={verdict} />
      <View className="items-start gap-1">
        <Needs verdict={verdict} />
        {nextMilestone && verdict.status === 'at_risk' && (
          <Text color="onSurfaceVariant">
            {t('scenarios.nextMilestone', {
              milestone: describeMilestone(nextMilestone, tVerdict),
              year: nextMilestone.dueYear,
            })}
          </Text>
        )}
        {citation.sourceId && (
          <SourceLink sourceId={citation.sourceId} articleRef={citation.articleRef} isCompact />
        )}
      </View>
      {children}
      {notices.map((notice) => {
        const { title, text } = describeNotice(notice, ruleSet, tVerdict);
        return (
          <Notice key={notice.code} icon="help-circle-outline" title={title} message={text}>
            <SourceLink sourceId={notice.sourceId} articleRef={notice.articleRef} />
          </Notice>
        );
      })}
    </Card>
  );
}
