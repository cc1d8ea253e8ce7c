import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/components/verdict/statusStyles';
import type { ScenarioOutcome } from '@/domain/planning/scenarios';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';

export type ScenarioKind = 'stay' | 'lighten' | 'reorient';

function ScenarioColumn({ kind, outcome }: { kind: ScenarioKind; outcome: ScenarioOutcome }): ReactNode {
  const { t } = useTranslation(['whatIf', 'verdict']);
  const { verdict, creditsToPass } = outcome;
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
      <Text variant="display" className="pt-1">
        {creditsToPass ?? '–'}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" className="-mt-1 text-center">
        {creditsToPass === null
          ? t('scenarios.unreachable')
          : t('scenarios.toPass', { count: creditsToPass })}
      </Text>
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
