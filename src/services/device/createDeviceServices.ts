import { createAttachments } from './attachments';
import { createCoreServices } from './createCoreServices';
import { createDocuments } from './documents';
import { createNotifier } from './notifier';
import type { Services } from './services';
import { secureTokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...createCoreServices(apiUrl),
    tokenStore: secureTokenStore,
    notifier: createNotifier(),
    documents: createDocuments(),
    attachments: createAttachments(),
  };
}
