import { randomInt, randomUUID } from 'node:crypto';

export const PASSWORD = 'a-test-password';

/** Calls the API and gives the answer's status and body, whatever they are. */
export function sender(url: string, token?: string) {
  return async (method: string, route: string, body?: object, key: string = randomUUID()) => {
    const response = await fetch(`${url}/api${route}`, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'idempotency-key': key,
        // Sign-ups are limited per client address, and every test makes some.
        'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  };
}

/** Calls the API and gives the answer's body. A refusal fails the test's set-up. */
export function caller(url: string, token?: string) {
  return async (method: string, route: string, body?: object) => {
    const answer = await sender(url, token)(method, route, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${route}: ${answer.status} ${JSON.stringify(answer.body)}`);
  };
}

export async function newAccount(url: string, name: string) {
  const email = `${randomUUID()}@example.com`;
  const { token } = await caller(url)('POST', '/auth/sign-up', { email, password: PASSWORD, name });
  return { email, token: token as string, call: caller(url, token), send: sender(url, token) };
}

/** A new shop, acting as its owner. */
export async function newShop(url: string, name = 'Sample Car Wash') {
  const owner = await newAccount(url, 'Owner');
  const { id } = await owner.call('POST', '/shops', { name, city: 'Shenzhen' });
  return shopAt(url, { ...owner, id });
}

export function shopAt(
  url: string,
  { id, email, token }: Record<'id' | 'email' | 'token', string>,
) {
  const owner = { email, token, call: caller(url, token), send: sender(url, token) };

  async function hire(permissions: string[], name = 'Washer') {
    const account = await newAccount(url, name);
    const { code } = await owner.call('POST', '/invites', { email: account.email, permissions });
    const staff = await account.call('POST', '/shops/join', { code });
    return { ...account, staffId: staff.id as string };
  }

  return { ...owner, id, hire };
}

export type TestShop = Awaited<ReturnType<typeof newShop>>;
