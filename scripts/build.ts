import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { lockFolder } from '../server/src/database/embedded/lock';
import { root, run } from './run';

const dist = path.join(root, 'dist');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|expo-env\.d\.ts|.*\.test\.tsx?)$/;
const SHARED_SOURCES = ['core', 'package-lock.json', 'tsconfig.base.json', 'scripts/build.ts'];

function filesUnder(relative: string): string[] {
  const full = path.join(root, relative);
  if (!fs.statSync(full).isDirectory()) return [relative];
  const names = fs.readdirSync(full).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(`${relative}/${name}`));
}

function fingerprint(sources: string[], setting: string): string {
  const hash = createHash('sha256').update(setting);
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(filesUnder)) {
    hash.update(`\0${file}\0`).update(fs.readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

/** Builds `dist/NAME` aside and swaps it in, unless it was built from these very sources. */
async function refresh(name: string, wanted: string, build: (output: string) => void) {
  const output = path.join(dist, name);
  const stamp = `${output}.fingerprint`;
  const isFresh = () =>
    fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === wanted;
  if (isFresh()) return;

  fs.mkdirSync(dist, { recursive: true });
  let unlock;
  while (!(unlock = lockFolder(dist))) await sleep(200);
  try {
    if (isFresh()) return;
    console.error(`Building dist/${name}…`);
    build(`${output}.partial`);
    for (const old of [stamp, output]) fs.rmSync(old, { recursive: true, force: true });
    fs.renameSync(`${output}.partial`, output);
    fs.writeFileSync(stamp, wanted);
  } finally {
    unlock();
  }
}

export const buildServer = (): Promise<void> =>
  refresh('server', fingerprint(['server/src', 'tsdown.config.ts'], ''), (output) =>
    run('tsdown', ['--log-level', 'error', '--out-dir', output], { toStderr: true }),
  );

export function exportApp(platform: string, output: string, ...flags: string[]): void {
  run('expo', ['export', '--platform', platform, '--output-dir', output, ...flags], {
    folder: 'phone',
    env: { NODE_ENV: 'production' },
    toStderr: true,
  });
}

/** Browsers ask for Brotli only over HTTPS. Its top quality would add seconds to each build. */
function precompress(folder: string) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = path.join(folder, name);
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
    fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export const buildWeb = (): Promise<void> =>
  refresh('web', fingerprint(['phone'], process.env.CARWASH_SERVER ?? ''), (output) => {
    exportApp('web', output);
    precompress(output);
  });
