import type { User } from '@/domain/records';
import type { KeyValueStorage, Services } from '@/services/device/services';
import { parseJson } from '@/services/storage/parseJson';
import { UserStorage } from '@/services/storage/userStorage';

const ACCOUNT_KEY = 'account';

interface LocalAccount {
  user: User;
  /** Written before an erase begins, so that the next launch finishes an interrupted one. */
  isErasing?: boolean;
}

export async function readLocalAccount(storage: KeyValueStorage): Promise<LocalAccount | null> {
  const account = parseJson(await storage.getItem(ACCOUNT_KEY)) as Partial<LocalAccount> | null | undefined;
  return account?.user?.id ? { ...account, user: account.user } : null;
}

export function writeLocalAccount(storage: KeyValueStorage, account: LocalAccount): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** Removes the reminders and exports, which are not stored under a user id. */
async function clearSharedDeviceState({ notifier, documents }: Services): Promise<void> {
  await Promise.all([notifier.cancelAll(), documents.deleteExportedFiles()]);
}

/** Prepares a device on which the sign-in of `previousUser` has expired for the sign-in of `user`. */
export async function switchLocalAccount(services: Services, previousUser: User, user: User): Promise<void> {
  if (previousUser.id === user.id) return;
  if (previousUser.email !== user.email) return clearSharedDeviceState(services);
  // A database restore has lost the account. The new account's epoch makes the next cycle send every record.
  const { storage } = services;
  await new UserStorage(storage, previousUser.id).moveTo(new UserStorage(storage, user.id));
}

export async function eraseLocalAccount(services: Services, user: User): Promise<void> {
  const { storage, tokenStore, attachments } = services;
  // A full disk refuses this write but allows the removals, which must go ahead.
  await writeLocalAccount(storage, { user, isErasing: true }).catch(() => undefined);
  await Promise.all([
    tokenStore.clear(),
    new UserStorage(storage, user.id).erase(),
    clearSharedDeviceState(services),
    attachments.deleteAllFiles(),
  ]);
  await storage.removeItem(ACCOUNT_KEY);
}
