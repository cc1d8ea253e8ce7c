import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  useState,
  useSyncExternalStore,
  type Context,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Entity, RecordType } from '@/domain/records';

import { useAccount } from './AccountContext';

type EntityContext = Context<{ id: string }[] | null>;

/** One context for each type, so that a write renders only the readers of its type. */
const CONTEXTS: Record<RecordType, EntityContext> = {
  profile: createEntityContext(),
  year: createEntityContext(),
  subject: createEntityContext(),
  todo: createEntityContext(),
  simulation: createEntityContext(),
  session: createEntityContext(),
  unlock: createEntityContext(),
  letter: createEntityContext(),
  refusal: createEntityContext(),
  verdict: createEntityContext(),
};
const RECORD_TYPES = Object.keys(CONTEXTS) as RecordType[];

function createEntityContext(): EntityContext {
  return createContext<{ id: string }[] | null>(null);
}

/**
 * Provides a screen with one consistent version of the stored records. The focused screen shows a write by the
 * time that its save resolves. Hidden tabs and covered screens follow in an interruptible render, unless
 * `isAlwaysCurrent` is set, which content that writes in an effect requires.
 */
export function RecordsProvider({
  isAlwaysCurrent = false,
  children,
}: PropsWithChildren<{ isAlwaysCurrent?: boolean }>): ReactNode {
  const { store } = useAccount();
  const isCurrent = useIsFocused() || isAlwaysCurrent;
  const revision = useSyncExternalStore(store.subscribe, store.revision.get);
  const latest = useMemo(
    () => ({ revision, lists: RECORD_TYPES.map((type) => ({ type, entities: store.list(type) })) }),
    [store, revision],
  );
  const deferred = useDeferredValue(latest);
  // When focus is lost, `deferred` can be older than the version that is already displayed.
  const [provided, setProvided] = useState(latest);
  const candidate = isCurrent ? latest : deferred;
  if (candidate.revision > provided.revision) setProvided(candidate);

  return provided.lists.reduce((content, { type, entities }) => {
    const TypeContext = CONTEXTS[type];
    return <TypeContext value={entities}>{content}</TypeContext>;
  }, children);
}

export function useProvidedEntities<Type extends RecordType>(type: Type): Entity<Type>[] {
  const entities = use(CONTEXTS[type]);
  if (entities === null) throw new Error(`Reading the type ${type} requires a RecordsProvider`);
  return entities as Entity<Type>[];
}
