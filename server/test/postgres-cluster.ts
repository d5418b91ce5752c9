import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const text = (program: string, args: string[], options = {}) =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe', ...options }).trim();

/** A throwaway PostgreSQL with default, durable settings, on a socket of its own. */
export function startPostgres() {
  const programs = text('pg_config', ['--bindir']);
  const folder = mkdtempSync(path.join(tmpdir(), 'carwash-bench-'));
  // PostgreSQL refuses to run as root.
  const [uid, gid] =
    process.getuid?.() === 0
      ? ['-u', '-g'].map((flag) => Number(text('id', [flag, 'postgres'])))
      : [];
  if (uid && gid) chownSync(folder, uid, gid);
  const run = (program: string, ...args: string[]) =>
    text(path.join(programs, program), args, { uid, gid, cwd: folder });

  run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale');
  const control = (...args: string[]) => run('pg_ctl', '-D', 'data', '-l', 'log', ...args);
  const start = () => control('-o', `-k ${folder} -h ''`, 'start');
  const crash = () => control('-m', 'immediate', 'stop');
  start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${folder}`,
    programs,
    run,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}
