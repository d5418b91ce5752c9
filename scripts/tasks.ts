import path from 'node:path';
import { messageOf } from '../server/src/error-message';
import { buildServer, buildWeb, exportApp } from './build';
import { findChromium } from './chromium';
import { root, run } from './run';

const [name = '', ...args] = process.argv.slice(2);

const build = () => buildServer().then(buildWeb);

const tasks: Record<string, () => unknown> = {
  build,
  'build-server': buildServer,
  'build-phones'() {
    // The Hermes compiler ships no build for Linux on Arm.
    const flags = process.arch === 'arm64' ? ['--no-bytecode'] : [];
    for (const platform of ['android', 'ios']) {
      exportApp(platform, path.join(root, 'dist', platform), ...flags);
    }
  },
  lint() {
    run('eslint', ['--max-warnings', '0', '.']);
    run('prettier', ['--check', '.']);
  },
  typecheck() {
    for (const project of ['core', 'server', 'phone', 'scripts']) {
      run('typescript:tsc', ['--project', project]);
    }
  },
  async test() {
    await build();
    run('vitest', ['run']);
    const env = { CHROMIUM_PATH: await findChromium() };
    run('@playwright/test:playwright', ['test', '--config', 'e2e'], { env });
  },
  async bench() {
    await build();
    run('tsx', ['bench/main.ts', ...args], { env: { CARWASH_BUNDLE: 'dist/server/carwash.mjs' } });
  },
};

try {
  const task = tasks[name];
  if (!task) throw new Error(`there is no task named "${name}"`);
  await task();
} catch (error) {
  console.error(`carwash: ${messageOf(error)}`);
  process.exitCode = 1;
}
