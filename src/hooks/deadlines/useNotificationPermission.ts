import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPermission } from '@/services/device/services';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifier.permission() });
  return {
    permission,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await notifier.requestPermission());
    },
  };
}
