// Preloaded into a server and its children. Prints each attempt to reach another machine, and refuses it.
import dgram from 'node:dgram';
import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import net from 'node:net';
import { basename } from 'node:path';

function guard(owner, method, hostIn) {
  const original = owner[method];
  owner[method] = function (...args) {
    const host = hostIn(...args);
    if (['localhost', '127.0.0.1', '::1'].includes(host)) return original.apply(this, args);
    console.error(`[outside] ${method} ${host}`);
    throw new Error(`${host} is not this machine`);
  };
}

// `net.connect` passes its arguments on as one array.
guard(net.Socket.prototype, 'connect', (...args) => {
  const [target, host] = args.flat();
  return target.host ?? (typeof host === 'string' ? host : 'localhost');
});
for (const method of ['send', 'connect']) guard(dgram.Socket.prototype, method, () => 'UDP');
for (const resolver of [
  dns,
  dns.promises,
  dns.Resolver.prototype,
  dns.promises.Resolver.prototype,
]) {
  const asks = Object.getOwnPropertyNames(resolver).filter((name) =>
    /^(lookup|resolve|reverse)/.test(name),
  );
  for (const method of asks) guard(resolver, method, (name) => name);
}
syncBuiltinESMExports();
console.error(`[watching] ${basename(process.argv[1] ?? '')}`);
