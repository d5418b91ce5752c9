import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { projectRoot } from './database';

type Env = Record<string, string | undefined>;

export interface CommandResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything printed so far. */
  output(): string;
  /** SIGTERM. */
  stop(): Promise<CommandResult>;
  /** SIGKILL. */
  kill(): Promise<CommandResult>;
}

/** Runs the source, or the bundle that CARWASH_BUNDLE names, in one process of its own. */
export function spawnCommand(env: Env, ...args: string[]) {
  const bundle = env.CARWASH_BUNDLE ?? process.env.CARWASH_BUNDLE;
  const entry = bundle
    ? [path.resolve(projectRoot, bundle)]
    : ['--import', 'tsx', path.join(projectRoot, 'server/src/carwash.ts')];
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: projectRoot,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
  const abandon = () => child.kill('SIGKILL');
  process.once('exit', abandon);
  const ended = once(child, 'close').then(([code]): CommandResult => {
    process.off('exit', abandon);
    return { code, ...printed };
  });
  return { child, printed, ended };
}

export const runCommand = (env: Env, ...args: string[]): Promise<CommandResult> =>
  spawnCommand(env, ...args).ended;

export async function spawnServer(env: Env, command = 'serve'): Promise<ServerProcess> {
  const { child, printed, ended } = spawnCommand(env, command);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function watch() {
      const address = /serving at (http\S+)\n/.exec(printed.stdout)?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`the server did not start: ${stderr}`)), reject);
  });
  const end = (signal: NodeJS.Signals) => () => {
    child.kill(signal);
    return ended;
  };
  const output = () => printed.stdout + printed.stderr;
  return { url, pid: child.pid!, output, stop: end('SIGTERM'), kill: end('SIGKILL') };
}
