import type { Subject } from '@/domain/records';

import { UNLOCK_KIND_BY_THEME, type SessionTheme, type UnlockKind } from './catalogue';
import { POMODORO_PRESETS, type Rhythm } from './rhythm';
import type { Commitment, SessionPlan, SessionTask } from './runningSession';

export type PresetCode = keyof typeof POMODORO_PRESETS | 'custom';

export const PRESET_CODES: readonly PresetCode[] = ['classic', 'long', 'deep', 'custom'];

/** The choices of the setup screen. Each mode keeps its own values, so switching modes loses none. */
export interface SessionSetup {
  mode: Rhythm['mode'];
  blockMin: number;
  presetCode: PresetCode;
  customWorkMin: number;
  customBreakMin: number;
  cycles: number;
  commitment: Commitment;
  subjectId: string | null;
  theme: SessionTheme;
  styleCodes: Record<UnlockKind, string>;
}

export const DEFAULT_SETUP: SessionSetup = {
  mode: 'pomodoro',
  blockMin: 45,
  presetCode: 'classic',
  customWorkMin: 40,
  customBreakMin: 8,
  cycles: POMODORO_PRESETS.classic.cycles,
  commitment: 'flexible',
  subjectId: null,
  theme: 'cube',
  styleCodes: { cube_style: 'classic', cup: 'classic' },
};

/** Choosing a preset also sets its usual cycle count, which the student can then change. */
export function selectPreset(setup: SessionSetup, presetCode: PresetCode): SessionSetup {
  return {
    ...setup,
    presetCode,
    cycles: presetCode === 'custom' ? setup.cycles : POMODORO_PRESETS[presetCode].cycles,
  };
}

export function getSetupRhythm(setup: SessionSetup): Rhythm {
  const { mode, presetCode, cycles } = setup;
  if (mode === 'single') return { mode, workMin: setup.blockMin, breakMin: 0, cycles: 1 };
  if (presetCode === 'custom')
    return { mode, workMin: setup.customWorkMin, breakMin: setup.customBreakMin, cycles };
  return { mode, ...POMODORO_PRESETS[presetCode], cycles };
}

export function getSetupStyleCode(
  setup: Pick<SessionSetup, 'styleCodes'>,
  theme: SessionTheme,
): string | null {
  const kind = UNLOCK_KIND_BY_THEME[theme];
  return kind && setup.styleCodes[kind];
}

export function createSessionPlan(
  setup: SessionSetup,
  subject: Subject | undefined,
  tasks: SessionTask[],
): SessionPlan {
  return {
    ...getSetupRhythm(setup),
    commitment: setup.commitment,
    theme: setup.theme,
    styleCode: getSetupStyleCode(setup, setup.theme),
    subjectId: subject?.id ?? null,
    subjectName: subject?.name ?? null,
    colorIndex: subject?.colorIndex ?? null,
    tasks,
  };
}
