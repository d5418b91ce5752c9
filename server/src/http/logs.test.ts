import { expect, it, onTestFinished } from 'vitest';
import { newCounter } from '../../test/counter';
import { createTestDatabase } from '../../test/database';
import { spawnServer } from '../../test/process';
import { PASSWORD } from '../../test/shop';

it('logs each answer as JSON, without phone numbers or secrets', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const server = await spawnServer({ ...database.env, LOG_LEVEL: 'debug' });
  const shop = await newCounter(server.url);
  const { redeem, wash } = await shop.member(undefined, '13800138000');
  await shop.call('POST', redeem, wash);
  await shop.call('GET', '/customers?q=13800138000');
  await shop.send('GET', '/13800138000');
  const { stderr } = await server.stop();

  const lines = stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/api/cards/:id/redeem', status: 200 }),
  );
  for (const secret of ['13800138000', PASSWORD, shop.token]) expect(stderr).not.toContain(secret);
});
