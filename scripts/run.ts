import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const NO_TELEMETRY = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ORT_DISABLE_TELEMETRY: '1',
  DO_NOT_TRACK: '1',
};

interface RunOptions {
  folder?: string;
  env?: Record<string, string>;
  /** Keeps stdout for a command's own result. */
  toStderr?: boolean;
}

/** Runs an installed package's program without a shell, and throws if it fails. */
export function run(tool: string, args: string[], options: RunOptions = {}): void {
  const [name = tool, program = name] = tool.split(':');
  const home = path.join(root, 'node_modules', name);
  const { bin } = JSON.parse(readFileSync(path.join(home, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  const entry = path.join(home, typeof bin === 'string' ? bin : (bin[program] ?? ''));
  const { status } = spawnSync(process.execPath, [entry, ...args], {
    cwd: path.join(root, options.folder ?? ''),
    env: { ...process.env, ...NO_TELEMETRY, ...options.env },
    stdio: ['ignore', options.toStderr ? process.stderr : 'inherit', 'inherit'],
  });
  if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed`);
}
