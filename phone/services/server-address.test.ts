import { expect, test } from 'vitest';
import { serverAddressOf } from './server-address';

test.each([
  [' wash.example.com/ ', 'https://wash.example.com'],
  ['http：//192。168。1。５:3000', 'http://192.168.1.5:3000'],
  ['https://example.com/carwash/', 'https://example.com/carwash'],
  ['ftp://example.com', null],
  ['two words', null],
  ['https://name@example.com', null],
])('%j is read as %j', (typed, address) => {
  expect(serverAddressOf(typed)).toBe(address);
});
