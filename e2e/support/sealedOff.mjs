// Loaded into a server through NODE_OPTIONS, and so into the Node programs that it starts. Each connection, datagram
// or DNS question of its own making is added to the file `CONTACTS_FILE`, and fails before it leaves.
import dgram from 'node:dgram';
import dns from 'node:dns';
import { appendFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import net from 'node:net';
import process from 'node:process';

function stop(contact) {
  appendFileSync(process.env.CONTACTS_FILE, `${contact}\n`);
  return new Error(`Stopped: ${contact}`);
}

function wrap(owner, name, around) {
  const original = owner[name];
  owner[name] = function (...args) {
    return around.call(this, () => original.apply(this, args), ...args);
  };
}

// HTTP, TLS, fetch and database clients all end here.
wrap(net.Socket.prototype, 'connect', function (proceed, first, second) {
  const [given] = [first].flat();
  const { path, host, port } = typeof given === 'object' ? given : { port: given, host: second };
  if (path) return proceed();
  const error = stop(`tcp ${host}:${port}`);
  process.nextTick(() => this.destroy(error));
  return this;
});

// The recorder may answer whoever has reached it.
const heardFrom = new Set();
wrap(dgram.Socket.prototype, 'emit', (proceed, event, _, sender) => {
  if (event === 'message') heardFrom.add(`${sender.address}:${sender.port}`);
  return proceed();
});
for (const name of ['send', 'connect']) {
  wrap(dgram.Socket.prototype, name, (proceed, ...args) => {
    const at = args.findLastIndex((arg) => typeof arg === 'number');
    const target = `${args[at + 1]}:${args[at]}`;
    if (heardFrom.has(target)) return proceed();
    throw stop(`udp ${target}`);
  });
}

for (const owner of [dns, dns.promises, dns.Resolver.prototype, dns.promises.Resolver.prototype]) {
  for (const name of Object.keys(owner).filter((key) => /^(lookup|resolve|reverse)/.test(key))) {
    wrap(owner, name, (proceed, host) => {
      // The machine answers these by itself.
      if (name === 'lookup' && (net.isIP(host) || host === 'localhost')) return proceed();
      throw stop(`dns ${host}`);
    });
  }
}
syncBuiltinESMExports();
