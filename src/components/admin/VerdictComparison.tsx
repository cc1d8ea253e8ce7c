import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import { STATUS_STYLES } from '@/components/verdict/statusStyles';
import type { Verdict } from '@/domain/eligibility';
import { describeNeed } from '@/domain/eligibility/wording';
import type { RuleChange } from '@/domain/rules/announcement';

function VerdictColumn({
  side,
  verdict: { status, milestone },
}: {
  side: 'before' | 'after';
  verdict: Verdict;
}): ReactNode {
  const { t } = useTranslation(['admin', 'verdict']);
  const standing = milestone && {
    count: String(milestone.creditsCounted),
    unit: t(`verdict:unit.${milestone.scope}`, { count: milestone.creditsCounted }),
    required: t('announcement.required', { required: milestone.creditsRequired }),
    due: t('announcement.due', { year: milestone.dueYear }),
  };
  const summary = [t(`verdict:status.${status}`), ...Object.values(standing ?? {})].join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={t(`sides.${side}`, { text: summary })}
      className="grow items-center gap-2"
    >
      <Text variant="caption" weight="medium" color="onSurfaceVariant">
        {t(`announcement.${side}`)}
      </Text>
      <StatusBadge status={status} size="small" />
      {standing && (
        <View className="items-center">
          <Text variant="display" color={side === 'before' ? 'onSurfaceVariant' : 'onSurface'}>
            {standing.count}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {standing.unit}
          </Text>
          <Text weight="semibold" className="pt-1 text-center">
            {standing.required}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {standing.due}
          </Text>
        </View>
      )}
    </View>
  );
}

export function VerdictComparison({ change: { before, after } }: { change: RuleChange }): ReactNode {
  const { t } = useTranslation('verdict');
  return (
    <Card tone={STATUS_STYLES[after.status].tone}>
      {/* When large text stacks the columns, the new verdict comes first. */}
      <View className="flex-row flex-wrap-reverse items-end gap-x-2 gap-y-4">
        <VerdictColumn side="before" verdict={before} />
        <VerdictColumn side="after" verdict={after} />
      </View>
      <View className="h-px bg-outline" />
      <Text weight="medium" className="text-center">
        {describeNeed(after, t)}
      </Text>
      <Disclaimer />
    </Card>
  );
}
