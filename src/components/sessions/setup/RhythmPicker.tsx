import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { RHYTHM_LIMITS } from '@/domain/sessions/rhythm';
import { getSetupRhythm, PRESET_CODES, selectPreset, type SessionSetup } from '@/domain/sessions/setup';
import { useFormatters } from '@/hooks/app/useFormatters';

import { OptionTile } from './OptionTile';

const MODES = ['single', 'pomodoro'] as const;
const BLOCK_PRESETS_MIN = [25, 45, 60, 90];

interface RhythmPickerProps {
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
}

interface RhythmStepperProps {
  field: keyof typeof RHYTHM_LIMITS;
  value: number;
  onChange: (value: number) => void;
}

function RhythmStepper({ field, value, onChange }: RhythmStepperProps): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  const label = t(`setup.${field}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5 pl-4 pr-2">
      <Text weight="semibold">{label}</Text>
      <Stepper label={label} value={value} onChange={onChange} {...RHYTHM_LIMITS[field]}>
        <Text variant="heading" aria-live="polite" className="min-w-[72px] text-center">
          {field === 'cycles' ? value : formatDuration(value)}
        </Text>
      </Stepper>
    </View>
  );
}

function BlockFields({ setup, onChange }: RhythmPickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  return (
    <>
      <View role="radiogroup" aria-label={t('setup.blockMin')} className="flex-row flex-wrap gap-2">
        {BLOCK_PRESETS_MIN.map((blockMin) => (
          <OptionTile
            key={blockMin}
            label={formatDuration(blockMin)}
            isSelected={blockMin === setup.blockMin}
            onPress={() => onChange({ blockMin })}
            className="min-h-14 min-w-[22%] grow px-1"
          >
            <Text variant="heading">{formatDuration(blockMin)}</Text>
          </OptionTile>
        ))}
      </View>
      <View className="rounded-tile bg-surface py-0.5">
        <RhythmStepper
          field="blockMin"
          value={setup.blockMin}
          onChange={(blockMin) => onChange({ blockMin })}
        />
      </View>
    </>
  );
}

function PomodoroFields({ setup, onChange }: RhythmPickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <>
      <View role="radiogroup" aria-label={t('modes.pomodoro')} className="flex-row flex-wrap gap-2">
        {PRESET_CODES.map((presetCode) => {
          const presetSetup = selectPreset(setup, presetCode);
          const { workMin, breakMin } = getSetupRhythm(presetSetup);
          const name = t(`setup.presets.${presetCode}`);
          return (
            <OptionTile
              key={presetCode}
              label={t('setup.presetLabel', { name, workMin, breakMin })}
              isSelected={presetCode === setup.presetCode}
              onPress={() => onChange(presetSetup)}
              className="min-w-[22%] grow px-1"
            >
              <Text variant="heading">{`${workMin}/${breakMin}`}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {name}
              </Text>
            </OptionTile>
          );
        })}
      </View>
      <View className="rounded-tile bg-surface py-0.5">
        {setup.presetCode === 'custom' && (
          <>
            <RhythmStepper
              field="workMin"
              value={setup.customWorkMin}
              onChange={(customWorkMin) => onChange({ customWorkMin })}
            />
            <RhythmStepper
              field="breakMin"
              value={setup.customBreakMin}
              onChange={(customBreakMin) => onChange({ customBreakMin })}
            />
          </>
        )}
        <RhythmStepper field="cycles" value={setup.cycles} onChange={(cycles) => onChange({ cycles })} />
      </View>
    </>
  );
}

export const RhythmPicker = memo(function RhythmPicker({ setup, onChange }: RhythmPickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  const Fields = setup.mode === 'single' ? BlockFields : PomodoroFields;
  return (
    <View className="gap-2">
      <SegmentedTabs
        label={t('setup.rhythm')}
        options={MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) }))}
        value={setup.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <Fields setup={setup} onChange={onChange} />
    </View>
  );
});
