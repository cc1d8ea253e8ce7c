import { INTERNAL_KEY_PREFIX, type LocalValueStore } from '@/services/storage/localValueStore';

const CHECKPOINT_KEY = `${INTERNAL_KEY_PREFIX}checkpoint`;
export const INITIAL_CURSOR = 0;

/** How far this device has synchronised. */
interface Checkpoint {
  cursor: number;
  epoch: string | null;
  /** Server time less device time. */
  serverOffsetMs: number;
  hasCompletedPull: boolean;
}

export function readCheckpoint(localValues: LocalValueStore): Checkpoint {
  return {
    cursor: INITIAL_CURSOR,
    epoch: null,
    serverOffsetMs: 0,
    hasCompletedPull: false,
    ...localValues.get<Checkpoint>(CHECKPOINT_KEY),
  };
}

export async function updateCheckpoint(
  localValues: LocalValueStore,
  fields: Partial<Checkpoint>,
): Promise<void> {
  const current = readCheckpoint(localValues);
  const next = { ...current, ...fields };
  if (JSON.stringify(next) !== JSON.stringify(current)) await localValues.set(CHECKPOINT_KEY, next);
}
