import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { pushStandIn } from '../test/push-stand-in';
import { POLL_MS, pollingPush, receive } from './push';

const createdAt = '2027-01-01T00:00:00Z';
const notice = (id, readAt = null) => ({ id, kind: 'refund', data: {}, readAt, createdAt });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('each unread notice arrives once, oldest first, also after a failed read', async () => {
  const read = vi
    .fn()
    .mockResolvedValueOnce([notice('b'), notice('a'), notice('seen', createdAt)])
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue([notice('c'), notice('b'), notice('a')]);
  const shown = [];
  const stop = receive(pollingPush(read), ({ id }) => shown.push(id));
  await vi.advanceTimersByTimeAsync(3 * POLL_MS);
  expect(shown).toEqual(['a', 'b', 'c']);

  stop();
  await vi.advanceTimersByTimeAsync(3 * POLL_MS);
  expect(read).toHaveBeenCalledTimes(4);
});

test('any PushService is heard until the listener stops', async () => {
  const push = pushStandIn();
  const show = vi.fn();
  const stop = receive(push, show);
  push.emit(notice('a'));
  stop();
  push.emit(notice('b'));
  expect(show.mock.calls).toEqual([[notice('a')]]);
});
