import { createCoreServices } from '@/services/device/createCoreServices';
import type { Services } from '@/services/device/services';

import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createStorageTokenStore } from '../fakes/memoryStorage';
import { DEV_API_PORT } from '../ports';
import { browserAttachments, browserDocuments } from './browserFiles';

declare global {
  interface Window {
    /** Set by the end-to-end tests, which start a server of their own. */
    jalonApiUrl?: string;
    /** Set by the screenshot tests, as a browser has no system text size. */
    jalonFontScale?: number;
    /** Lets a developer or a test inspect the stand-ins from the console. */
    jalonServices?: Services;
  }
}

/** The real services, with stand-ins for those that a browser lacks. */
export function createPreviewServices(): Services {
  const coreServices = createCoreServices(
    window.jalonApiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`,
  );
  window.jalonServices = {
    ...coreServices,
    getFontScale: () => window.jalonFontScale ?? 1,
    tokenStore: createStorageTokenStore(coreServices.storage),
    notifier: createFakeNotifier(),
    documents: browserDocuments,
    attachments: browserAttachments,
  };
  return window.jalonServices;
}
