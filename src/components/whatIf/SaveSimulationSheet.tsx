import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { foldText, normalizeText } from '@/domain/input/text';
import { MAX_SIMULATION_NAME_LENGTH } from '@/domain/planning/limits';
import type { Simulation } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecordActions } from '@/hooks/records/useRecordActions';

interface SaveSimulationSheetProps {
  content: Pick<Simulation, 'yearId' | 'grades' | 'resultStatus'>;
  /** Saving under its name updates it. */
  openedSimulation?: Simulation;
  onSaved: (simulationId: string) => void;
  onClose: () => void;
}

export function SaveSimulationSheet({
  content,
  openedSimulation,
  onSaved,
  onClose,
}: SaveSimulationSheetProps): ReactNode {
  const { t } = useTranslation(['whatIf', 'common']);
  const { formatDate } = useFormatters();
  const { clock, createId } = useServices();
  const { saveRecord } = useRecordActions();
  const today = useToday();
  const [typedName, setTypedName] = useState(
    openedSimulation?.name ?? t('simulations.defaultName', { date: formatDate(today, 'dayMonth') }),
  );
  const [error, setError] = useState<string>();

  const save = useAction(async () => {
    const name = normalizeText(typedName);
    if (name === '') return setError(t('simulations.nameMissing'));
    if (name.length > MAX_SIMULATION_NAME_LENGTH)
      return setError(t('simulations.nameTooLong', { max: MAX_SIMULATION_NAME_LENGTH }));
    const id =
      openedSimulation && foldText(openedSimulation.name) === foldText(name)
        ? openedSimulation.id
        : createId();
    // The sheet covers the toast that would report a failure.
    await saveRecord('simulation', { ...content, id, name, createdAt: clock.now() }).then(
      () => onSaved(id),
      () => setError(t('common:errors.save')),
    );
  });

  return (
    <Sheet
      isOpen
      title={t('simulations.save')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      <TextField
        label={t('simulations.name')}
        hint={t(openedSimulation ? 'simulations.replaceHint' : 'simulations.hint')}
        error={error}
        value={typedName}
        onChangeText={(text) => {
          setTypedName(text);
          setError(undefined);
        }}
        onSubmitEditing={() => save.run()}
        returnKeyType="done"
        selectTextOnFocus
      />
    </Sheet>
  );
}
