import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { RowText } from '@/components/ui/RowText';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import { listOpenUnits, projectVerdict } from '@/domain/planning/projection';
import type { Simulation } from '@/domain/records';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeleteWithUndo } from '@/hooks/courses/useDeleteWithUndo';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

interface SimulationListProps {
  onOpen?: (simulation: Simulation) => void;
}

/** Memoised, since each open simulation is projected again from today's path and rules. */
export const SimulationList = memo(function SimulationList({ onOpen }: SimulationListProps): ReactNode {
  const { t } = useTranslation('whatIf');
  const { formatDate } = useFormatters();
  const deleteWithUndo = useDeleteWithUndo();
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const simulations = [...useRecords('simulation')].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  if (simulations.length === 0) return null;
  const units = listOpenUnits(input, ruleSet);

  return (
    <ListGroup title={t('simulations.title')}>
      {simulations.map((simulation) => {
        const { id, name, yearId, grades, resultStatus, createdAt } = simulation;
        const isOpenable = onOpen !== undefined && units.some((unit) => unit.yearId === yearId);
        const date = formatDate(createdAt, 'medium');
        return (
          <View key={id} className="flex-row items-center pr-1">
            <Pressable
              role="button"
              disabled={!isOpenable}
              onPress={() => onOpen?.(simulation)}
              className="min-h-14 flex-1 flex-row flex-wrap items-center gap-2 py-3 pl-4 active:opacity-60"
            >
              <View className="min-w-36 flex-1 flex-row">
                <RowText title={name} subtitle={isOpenable ? date : `${date} · ${t('simulations.closed')}`} />
              </View>
              <StatusBadge
                size="small"
                status={isOpenable ? projectVerdict(input, units, grades, ruleSet).status : resultStatus}
              />
            </Pressable>
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('simulations.delete', { name })}
              onPress={() =>
                deleteWithUndo({
                  record: { type: 'simulation', entity: simulation },
                  message: t('simulations.deleted'),
                })
              }
            />
          </View>
        );
      })}
    </ListGroup>
  );
});
