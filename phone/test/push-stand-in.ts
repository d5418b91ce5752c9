import type { Notice } from '@carwash/core/api/inbox';
import type { PushService } from '@/services/push';

/** A `PushService` with a fixed token, which emits a notice when told to. */
export function pushStandIn() {
  const handlers = new Set<(notice: Notice) => void>();
  const service: PushService = {
    register: () => Promise.resolve('test-token'),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return { ...service, emit: (notice: Notice) => handlers.forEach((handler) => handler(notice)) };
}
