// The one file that runs before anything is installed, so it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const [task, ...args] = process.argv.slice(2);

function fail(message) {
  console.error(`carwash: ${message}`);
  process.exit(1);
}

function node(nodeArgs, { stdout = process.stderr, env = process.env } = {}) {
  const options = { cwd: root, env, stdio: ['ignore', stdout, 'inherit'] };
  const { status } = spawnSync(process.execPath, nodeArgs, options);
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled() {
  const record = path.join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(path.join(root, 'package-lock.json'))).every(
    ([name, wanted]) =>
      !name || wanted.optional || wanted.devOptional || installed[name]?.version === wanted.version,
  );
}

function install() {
  const npm = process.env.npm_execpath ?? fail('packages are missing: run "npm ci"');
  console.error('Installing packages…');
  const flags = ['--include=dev', '--global=false', `--prefix=${root}`, '--no-audit', '--no-fund'];
  node([npm, 'ci', ...flags, '--loglevel=error'], {
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
  });
}

/** `prepare` must build for a pack or an install from git, but not for `npm ci` in a checkout. */
function isCheckoutInstall() {
  const { INIT_CWD = root, npm_command: command, npm_config_global: isGlobal } = process.env;
  const startedHere = !path.relative(realpathSync(root), realpathSync(INIT_CWD)).startsWith('..');
  return startedHere && !isGlobal && !['pack', 'publish'].includes(command);
}

/** npm passes a signal to its shell, and some shells die without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 250).unref();
}

const tasks = (...taskArgs) => ['--import', 'tsx', 'scripts/tasks.ts', ...taskArgs];

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) fail('Node 20.19 or later is needed');
if (task === 'prepare' && isCheckoutInstall()) process.exit(0);
if (!isInstalled()) install();

if (task === 'carwash') {
  stopWithParent();
  node(tasks(['serve', 'demo'].includes(args[0]) ? 'build' : 'build-server'));
  process.argv.splice(2, 1);
  await import('../dist/server/carwash.mjs');
} else {
  node(tasks(task === 'prepare' ? 'build' : task, ...args), { stdout: 'inherit' });
}
