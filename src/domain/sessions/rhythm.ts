import { millisecondsInMinute } from 'date-fns/constants';

import type { StudySession } from '@/domain/records';

export type Rhythm = Pick<StudySession, 'mode' | 'workMin' | 'breakMin' | 'cycles'>;

export interface Phase {
  kind: 'work' | 'break';
  /** A cycle is a work phase and the break that follows it. Starts at 0. */
  cycleIndex: number;
  durationMs: number;
  isLast: boolean;
}

export const RHYTHM_LIMITS = {
  blockMin: { min: 15, max: 120, step: 5 },
  workMin: { min: 10, max: 120, step: 5 },
  breakMin: { min: 3, max: 30, step: 1 },
  cycles: { min: 1, max: 8, step: 1 },
} as const;

export const POMODORO_PRESETS = {
  classic: { workMin: 25, breakMin: 5, cycles: 4 },
  long: { workMin: 50, breakMin: 10, cycles: 2 },
  deep: { workMin: 90, breakMin: 20, cycles: 2 },
} as const;

const COMPLETION_PERCENT = 90;

/** Work phases and breaks alternate, and no break follows the last work phase. */
export function getPhase(rhythm: Rhythm, phaseIndex: number): Phase {
  const isWork = phaseIndex % 2 === 0;
  return {
    kind: isWork ? 'work' : 'break',
    cycleIndex: Math.floor(phaseIndex / 2),
    durationMs: (isWork ? rhythm.workMin : rhythm.breakMin) * millisecondsInMinute,
    isLast: phaseIndex === (rhythm.cycles - 1) * 2,
  };
}

export function getPlannedWorkMin(rhythm: Rhythm): number {
  return rhythm.workMin * rhythm.cycles;
}

export function getPlannedTotalMin(rhythm: Rhythm): number {
  return getPlannedWorkMin(rhythm) + rhythm.breakMin * (rhythm.cycles - 1);
}

/** The smallest focusedMin at which a session counts as completed. */
export function getCompletionThresholdMin(rhythm: Rhythm): number {
  return Math.ceil((getPlannedWorkMin(rhythm) * COMPLETION_PERCENT) / 100);
}
