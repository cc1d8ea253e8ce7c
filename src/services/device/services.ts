import type { Reminder } from '@/domain/reminders/reminder';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** A screen lock counts as leaving the foreground; a system overlay does not. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces the reminder with the same id. A `fireAt` that has passed fires at once. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Waits for each `schedule` in flight. Also removes the delivered notifications, which can name a subject. */
  cancelAll(): Promise<void>;
  /** Reports the path of each tapped reminder, including the one that launched the app. */
  subscribeToOpen(listener: (path: string) => void): Unsubscribe;
}

export interface Documents {
  /** Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes its extension. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareText(document: { fileName: string; text: string; mimeType: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  deleteExportedFiles(): Promise<void>;
}

interface PickedImage {
  uri: string;
  mimeType: string;
  byteCount: number;
}

export interface Attachments {
  /** Copies the chosen image to a file that survives a restart. Resolves to null on cancellation. */
  pickImage(): Promise<PickedImage | null>;
  readBlob(uri: string): Promise<Blob>;
  deleteFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** Everything outside the JavaScript runtime that the app depends on. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  createId: () => string;
  /** The system text size, where 1 is the default. */
  getFontScale: () => number;
  openUrl: (url: string) => Promise<void>;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: Clock;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  notifier: Notifier;
  documents: Documents;
  attachments: Attachments;
}
