import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/components/verdict/statusStyles';
import { listScenarioNotices, type ScenarioOutcome } from '@/domain/planning/scenarios';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useVerdict } from '@/hooks/verdict/useVerdict';

export type ScenarioKind = 'stay' | 'lighten' | 'reorient';

function ScenarioColumn({ kind, outcome }: { kind: ScenarioKind; outcome: ScenarioOutcome }): ReactNode {
  const { t } = useTranslation(['whatIf', 'verdict']);
  const { verdict, requirement } = outcome;
  const hasNotices = listScenarioNotices(verdict, useVerdict()).length > 0;
  const { tone, icon } = STATUS_STYLES[verdict.status];
  return (
    <View
      accessible
      className={`items-center gap-1 rounded-tile bg-surface px-1.5 py-4 ${useHasLargeText() ? '' : 'flex-1'}`}
    >
      <Text weight="semibold" className="pb-1 text-center">
        {t(`scenarios.name.${kind}`)}
      </Text>
      <Icon name={icon} size={32} color={tone} />
      <Text variant="caption" weight="semibold" color={tone} className="text-center">
        {t(`verdict:status.${verdict.status}`)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" className="-mt-1 text-center">
        {t(
          `scenarios.condition.${kind !== 'stay' && verdict.status === 'not_eligible' ? 'regardless' : kind}`,
        )}
      </Text>
      <Text variant="display" className="pt-1">
        {requirement?.credits ?? '–'}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" className="-mt-1 text-center">
        {requirement
          ? t('scenarios.toPass', { count: requirement.credits, year: requirement.dueYear })
          : t(verdict.reason === 'jury_decision' ? 'scenarios.juryDecides' : 'scenarios.unreachable')}
      </Text>
      {hasNotices && (
        <Text variant="caption" weight="semibold" color="atRisk" className="text-center">
          {t('scenarios.toConfirm')}
        </Text>
      )}
    </View>
  );
}

export function ScenarioComparison({
  outcomes,
}: {
  outcomes: Record<ScenarioKind, ScenarioOutcome | undefined>;
}): ReactNode {
  return (
    <View className={useHasLargeText() ? 'gap-2' : 'flex-row gap-2'}>
      {(['stay', 'lighten', 'reorient'] as const).map(
        (kind) => outcomes[kind] && <ScenarioColumn key={kind} kind={kind} outcome={outcomes[kind]} />,
      )}
    </View>
  );
}
