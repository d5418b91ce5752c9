import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from '../../test/process';
import { startTestServer } from '../../test/server';

test('two server processes share one count of failed sign-ins', async () => {
  const first = await startTestServer();
  onTestFinished(() => first.close());
  const second = await spawnServer(first.env);
  onTestFinished(async () => void (await second.stop()));

  const guesses = Array.from({ length: 16 }, async (_, turn) => {
    const response = await fetch(`${(turn % 2 ? first : second).url}/api/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'owner@example.com', password: 'wrong' }),
    });
    return response.status;
  });
  expect((await Promise.all(guesses)).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ]);
});
