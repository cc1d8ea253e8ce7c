import { CATALOGUE, UNLOCK_KINDS, type UnlockKind } from './catalogue';

export const SESSIONS_PER_UNLOCK = 5;

export interface CatalogueItem {
  kind: UnlockKind;
  itemCode: string;
}

interface UnlockProgress {
  /** Completed sessions since the last multiple of SESSIONS_PER_UNLOCK, from 0 to 4. */
  completedInStepCount: number;
  /** Completed sessions until the next multiple of SESSIONS_PER_UNLOCK, from 1 to 5. */
  remainingCount: number;
  /** What that multiple unlocks. Empty once the catalogue is exhausted. */
  nextItems: CatalogueItem[];
}

export function countCompletedSessions(sessions: readonly { status: string }[]): number {
  return sessions.reduce((count, session) => count + (session.status === 'completed' ? 1 : 0), 0);
}

/** The number of completed sessions that unlocks `item`: 0 for a default. */
export function getRequiredSessionCount({ kind, itemCode }: CatalogueItem): number {
  return CATALOGUE[kind].indexOf(itemCode) * SESSIONS_PER_UNLOCK;
}

/** The items unlocked by exactly the `completedCount`-th completed session. */
export function listItemsUnlockedAt(completedCount: number): CatalogueItem[] {
  if (completedCount === 0 || completedCount % SESSIONS_PER_UNLOCK !== 0) return [];
  return UNLOCK_KINDS.flatMap((kind) => {
    const itemCode = CATALOGUE[kind][completedCount / SESSIONS_PER_UNLOCK];
    return itemCode === undefined ? [] : [{ kind, itemCode }];
  });
}

export function getUnlockProgress(completedCount: number): UnlockProgress {
  const completedInStepCount = completedCount % SESSIONS_PER_UNLOCK;
  const remainingCount = SESSIONS_PER_UNLOCK - completedInStepCount;
  return {
    completedInStepCount,
    remainingCount,
    nextItems: listItemsUnlockedAt(completedCount + remainingCount),
  };
}

function includesItem(items: readonly CatalogueItem[], { kind, itemCode }: CatalogueItem): boolean {
  return items.some((item) => item.kind === kind && item.itemCode === itemCode);
}

/** The usable codes of `kind`, in catalogue order: those that `completedCount` earns or `unlocks` holds. */
export function listUnlockedCodes(
  kind: UnlockKind,
  completedCount: number,
  unlocks: readonly CatalogueItem[],
): string[] {
  return CATALOGUE[kind].filter(
    (itemCode) =>
      getRequiredSessionCount({ kind, itemCode }) <= completedCount ||
      includesItem(unlocks, { kind, itemCode }),
  );
}

/** A UUID that depends only on the item, so that two devices unlocking it write the same record. */
export function getUnlockId({ kind, itemCode }: CatalogueItem): string {
  const kindDigit = UNLOCK_KINDS.indexOf(kind) + 1;
  const indexDigits = String(CATALOGUE[kind].indexOf(itemCode)).padStart(12, '0');
  return `00000000-0000-4000-800${kindDigit}-${indexDigits}`;
}

/** The items that `completedCount` earns and that `unlocks` does not hold yet, defaults excluded. */
export function listMissingUnlocks(
  completedCount: number,
  unlocks: readonly CatalogueItem[],
): CatalogueItem[] {
  return UNLOCK_KINDS.flatMap((kind) =>
    listUnlockedCodes(kind, completedCount, [])
      .slice(1)
      .map((itemCode) => ({ kind, itemCode })),
  ).filter((item) => !includesItem(unlocks, item));
}
