import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { clusterFolder } from '../src/database/embedded';
import { createCluster } from '../src/database/embedded/create';
import { lockFolder } from '../src/database/embedded/lock';

export interface TestDatabase {
  env: Record<string, string>;
  drop(): Promise<void>;
}

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

/** Blank counts as unset, so nothing in the developer's own environment reaches a test. */
const isolated = {
  PORT: '0',
  HOST: '127.0.0.1',
  DATABASE_URL: '',
  SECRET_KEY: '',
  PUBLIC_URL: '',
  SMS_GATEWAY_URL: '',
  SMTP_URL: '',
  TRUST_PROXY: '',
  LOG_LEVEL: 'error',
  WECHAT_API_URL: 'http://127.0.0.1:9',
  WECHAT_OAUTH_URL: 'http://127.0.0.1:9',
};

/** An empty database on the engine under test: PostgreSQL under TEST_DATABASE_URL, else embedded. */
export function createTestDatabase(): Promise<TestDatabase> {
  const url = process.env.TEST_DATABASE_URL;
  return url ? createPostgresDatabase(url) : createEmbeddedDatabase();
}

export async function createEmbeddedDatabase({ bare = false } = {}): Promise<TestDatabase> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'carwash-test-'));
  if (!bare) await cp(await emptyCluster(), clusterFolder(dataDir), { recursive: true });
  return {
    env: { ...isolated, DATA_DIR: dataDir },
    drop: () => rm(dataDir, { recursive: true, force: true }),
  };
}

export async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(
  adminUrl: string,
  options = '',
): Promise<TestDatabase> {
  const name = `carwash_test_${randomUUID().replaceAll('-', '')}`;
  await administer(
    adminUrl,
    `create database ${name} template template0 ${options || "encoding 'UTF8'"}`,
  );
  const url = Object.assign(new URL(adminUrl), { pathname: `/${name}` });
  return {
    env: { ...isolated, DATABASE_URL: url.href, SECRET_KEY: 'a-secret-key-for-tests-0123456789' },
    drop: () => administer(adminUrl, `drop database if exists ${name} with (force)`),
  };
}

/** Made once for each PGlite version, by whichever test gets here first. */
async function emptyCluster(): Promise<string> {
  const { dependencies } = JSON.parse(
    await readFile(path.join(projectRoot, 'package.json'), 'utf8'),
  );
  const version = dependencies['@electric-sql/pglite'];
  const cache = path.join(projectRoot, 'node_modules', '.cache', `pglite-${version}`);
  await mkdir(cache, { recursive: true });
  while (!existsSync(clusterFolder(cache))) {
    const unlock = lockFolder(cache);
    if (!unlock) await sleep(200);
    else if (existsSync(clusterFolder(cache))) unlock();
    else await createCluster(clusterFolder(cache)).finally(unlock);
  }
  return clusterFolder(cache);
}
