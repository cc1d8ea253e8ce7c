import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import { describeMilestone, describeNeed, describeNotice } from '@/domain/eligibility/wording';
import type { ScenarioOutcome } from '@/domain/planning/scenarios';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import type { ScenarioKind } from './ScenarioComparison';

interface ScenarioCardProps {
  kind: ScenarioKind;
  outcome: ScenarioOutcome;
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
  const knownCodes = useVerdict().notices.map(({ code }) => code);
  const newNotices = verdict.notices.filter(({ code }) => !knownCodes.includes(code));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {t(`scenarios.name.${kind}`)}
        </Text>
        <StatusBadge status={verdict.status} size="small" />
      </View>
      <View className="items-start gap-1">
        <Text>{describeNeed(verdict, tVerdict)}</Text>
        {nextMilestone && verdict.status === 'at_risk' && (
          <Text color="onSurfaceVariant">
            {t('scenarios.nextMilestone', {
              milestone: describeMilestone(nextMilestone, tVerdict),
              year: nextMilestone.dueYear,
            })}
          </Text>
        )}
        {verdict.sourceId && (
          <SourceLink sourceId={verdict.sourceId} articleRef={verdict.articleRef} isCompact />
        )}
      </View>
      {children}
      {newNotices.map((notice) => {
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
