import type { Notice } from '@carwash/core/api/inbox';

export interface PushService {
  /** Starts delivery, and gives the token that this device is known by. */
  register(): Promise<string>;
  /** Returns the function that stops listening. */
  onMessage(handler: (notice: Notice) => void): () => void;
}

export const POLL_MS = 20_000;

/**
 * Push without a vendor: reads the inbox (newest first) for as long as anyone listens, and delivers
 * each unread notice once. After a failed read the notices wait there for the next one.
 */
export function pollingPush(readInbox: () => Promise<Notice[]>): PushService {
  const handlers = new Set<(notice: Notice) => void>();
  const delivered = new Set<string>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function poll() {
    const notices = await readInbox().catch(() => []);
    for (const notice of [...notices].reverse()) {
      if (notice.readAt || delivered.has(notice.id) || handlers.size === 0) continue;
      delivered.add(notice.id);
      handlers.forEach((handler) => handler(notice));
    }
  }

  return {
    async register() {
      timer ??= setInterval(() => void poll(), POLL_MS);
      await poll();
      return 'inbox';
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        clearInterval(timer);
        timer = undefined;
      };
    },
  };
}

/** Hands every notice to `show` until the returned function is called. */
export function receive(push: PushService, show: (notice: Notice) => void): () => void {
  const stop = push.onMessage(show);
  void push.register();
  return stop;
}
