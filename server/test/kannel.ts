import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { eventually } from './texts';

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

const configuration = ([admin, box, centre, sendsms]: number[]) => `group = core
admin-port = ${admin}
admin-password = test
admin-interface = 127.0.0.1
smsbox-port = ${box}
smsbox-interface = 127.0.0.1
box-allow-ip = 127.0.0.1
dlr-storage = internal

group = smsc
smsc = fake
smsc-id = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendsms}
global-sender = 10690000

group = sendsms-user
username = carwash
password = test

group = sms-service
keyword = default
text = none
max-messages = 0
`;

/** The fake centre prints a text as URL-encoded UTF-16BE. */
function decode(printed: string) {
  const bytes = printed
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

/** Debian's `kannel` and `kannel-extras`, on loopback, with the fake SMS centre behind them. */
export async function startKannel() {
  const ports = await freePorts(4);
  const [admin, , centre, sendsms] = ports;
  const folder = await mkdtemp(path.join(tmpdir(), 'carwash-kannel-'));
  const file = path.join(folder, 'kannel.conf');
  await writeFile(file, configuration(ports));

  const children: ChildProcess[] = [];
  const killAll = () => children.forEach((child) => child.kill('SIGKILL'));
  process.once('exit', killAll);
  async function run(program: string, ...args: string[]) {
    const child = spawn(program, args, { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] });
    children.push(child);
    let printed = '';
    child.stderr.setEncoding('latin1').on('data', (text) => (printed += text));
    await once(child, 'spawn');
    return () => printed;
  }
  const statusShows = (pattern: RegExp) =>
    eventually(async () => {
      const status = await fetch(`http://127.0.0.1:${admin}/status.txt?password=test`);
      expect(await status.text()).toMatch(pattern);
    });

  try {
    await run('/usr/sbin/bearerbox', file);
    await statusShows(/Status: running/);
    await run('/usr/sbin/smsbox', file);
    const fake = ['-H', '127.0.0.1', '-r', String(centre), '-m', '0', '1 2 text x'];
    const printed = await run('/usr/lib/kannel/test/fakesmsc', ...fake);
    await statusShows(/smsbox:[^]*\(online/);
    return {
      url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?smsc=fake&username=carwash&password=test`,
      received: () =>
        [...printed().matchAll(/Got message \d+: <\S+ (\S+) \S+ (\S+)>/g)].map(([, to, text]) => ({
          to,
          text: decode(text!),
        })),
      stop() {
        killAll();
        return rm(folder, { recursive: true, force: true });
      },
    };
  } catch (error) {
    killAll();
    throw error;
  }
}
