import { fork } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { car, plate } from '../../test/photos';
import { createReaderProcess, MOST_WAITING } from './reader-process';

vi.mock('node:child_process', { spy: true });

const photo = await car(plate('粤B·12345', 'blue')).toBuffer();

function newReader() {
  vi.mocked(fork).mockClear();
  const reader = createReaderProcess();
  onTestFinished(reader.stop);
  return reader;
}

test('starts with the first photo, and again after a crash', async () => {
  const reader = newReader();
  expect(fork).not.toHaveBeenCalled();
  const [lost, next] = [reader.read('shop', photo), reader.read('shop', photo)];
  await vi
    .waitUntil(() => vi.mocked(fork).mock.results[0], { interval: 1 })
    .then(({ value }) => value.kill('SIGKILL'));
  await expect(lost).rejects.toThrow();
  expect((await next)[0].plate).toBe('粤B12345');
  expect(fork).toHaveBeenCalledTimes(2);
});

test('bounds the line, and one shop cannot fill it', async () => {
  const reader = newReader();
  const outcome = (shop: string) => reader.read(shop, Buffer.from('x')).catch(({ code }) => code);
  const burst = (shop: string) =>
    Promise.all(Array.from({ length: MOST_WAITING }, () => outcome(shop)));
  const served = (await Promise.all(['a', 'b', 'c'].map(burst))).map(
    (codes) => codes.filter((code) => code !== 'reader_busy').length,
  );
  expect(served).toEqual([MOST_WAITING / 2, MOST_WAITING / 2, 0]);
  expect(await outcome('c')).toBe('invalid');
});

test.each(['SIGINT', 'SIGTERM'])('outlasts a %s that is meant for the server', async (signal) => {
  const reader = newReader();
  await reader.read('shop', photo);
  const reading = reader.read('shop', photo);
  process.kill(vi.mocked(fork).mock.results[0].value.pid, signal);
  expect((await reading)[0].plate).toBe('粤B12345');
});
