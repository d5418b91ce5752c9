import { expect, it } from 'vitest';
import { readSettings } from './settings';

it.each(['loopback', '127.0.0.2', 'loopback, 127.0.0.0/8,::1'])('trusts the proxy %s', (list) => {
  expect(readSettings({ TRUST_PROXY: list }).TRUST_PROXY).toBe(list);
});

it.each(['1', 'true', 'loopback,proxy'])('refuses TRUST_PROXY=%s by name', (list) => {
  expect(() => readSettings({ TRUST_PROXY: list })).toThrow('TRUST_PROXY must be');
});

it("gives a blank setting the caller's default", () => {
  const level = (LOG_LEVEL: string) => readSettings({ LOG_LEVEL }, { LOG_LEVEL: 'warn' }).LOG_LEVEL;
  expect([level(' '), level('debug')]).toEqual(['warn', 'debug']);
});
