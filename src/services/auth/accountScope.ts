import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { createApiClient, type ApiClient } from '@/services/api/client';
import type { Services } from '@/services/device/services';
import { INTERNAL_KEY_PREFIX, LocalValueStore } from '@/services/storage/localValueStore';
import { RecordStore } from '@/services/storage/recordStore';
import { UserStorage } from '@/services/storage/userStorage';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { SyncClient } from '@/services/sync/syncClient';

/** Everything that holds one user's data. It is created at sign-in and shares nothing with another user. */
export interface AccountScope {
  api: ApiClient;
  store: RecordStore;
  localValues: LocalValueStore;
  syncClient: SyncClient;
  queryClient: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  open: () => Promise<void>;
  close: () => Promise<void>;
}

interface AccountScopeOptions {
  userId: string;
  token: string;
  onUnauthorized: (code: string) => void;
  onRefresh: () => void;
}

/** The persister drops its content freely, so it keeps only queries with `meta: { isPersisted: true }`. */
function createPersistOptions(localValues: LocalValueStore): AccountScope['persistOptions'] {
  const storage = {
    getItem: (key: string) => localValues.get<string | null>(key),
    setItem: (key: string, value: string) => localValues.set(key, value),
    removeItem: (key: string) => localValues.set(key, null),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: `${INTERNAL_KEY_PREFIX}queryCache` }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.status === 'success',
      shouldDehydrateMutation: () => false,
    },
  };
}

export function createAccountScope(services: Services, options: AccountScopeOptions): AccountScope {
  const { clock } = services;
  const storage = new UserStorage(services.storage, options.userId);
  const localValues = new LocalValueStore(storage);
  const store = new RecordStore(storage, () => clock.now() + readCheckpoint(localValues).serverOffsetMs);
  const api = createApiClient(services, options);
  const queryClient = new QueryClient({
    // Offline, a request fails and its screen offers to try again, instead of pausing for ever.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const syncClient = new SyncClient({
    api,
    store,
    localValues,
    clock,
    services,
    token: options.token,
    onRefresh() {
      options.onRefresh();
      void queryClient.invalidateQueries();
    },
  });

  return {
    api,
    store,
    localValues,
    syncClient,
    queryClient,
    persistOptions: createPersistOptions(localValues),
    async open() {
      const entries = await storage.open();
      await localValues.load(entries);
      await store.load(entries);
    },
    close() {
      syncClient.stop();
      return storage.close();
    },
  };
}
