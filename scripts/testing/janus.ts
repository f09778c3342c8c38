import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from '../commands';
import { type Service, startService } from '../services';
import { iproute, janus, pathOf } from './programs';

export interface JanusServer {
  settings: { JANUS_URL: string; JANUS_SECRET: string };
  /** This machine's address on the link to it. */
  ownAddress: string;
  pid(): number | undefined;
  kill(): Promise<void>;
  /** Starts it again at the same address. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

const secret = 'shared by the server and Janus';
const unusedPlugins =
  'audiobridge duktape echotest lua nosip recordplay sip streaming textroom videocall voicemail'.split(' ');
const unusedTransports = ['http', 'mqtt', 'nanomsg', 'pfunix', 'rabbitmq'];
const libraries = (names: string[]): string => names.map((name) => `libjanus_${name}.so`).join(',');

/** That of docs/meetings.md, but for the addresses and ports. */
const configuration = {
  'janus.jcfg': `
    general: { api_secret = "${secret}"; event_loops = 4 }
    nat: { ice_lite = true }
    plugins: { disable = "${libraries(unusedPlugins)}" }
    transports: { disable = "${libraries(unusedTransports)}" }`,
  'janus.transport.websockets.jcfg': 'general: { json = "compact"; ws = true; ws_port = 8188 }',
  'janus.plugin.videoroom.jcfg': 'general: { }',
};

/**
 * Janus ignores loopback, so it gets a network of its own, joined to this one by a veth pair and to nothing else. The
 * kernel removes both when their last process ends.
 */
async function openNetwork(subnet: string): Promise<{ holder: Service; inside: string[] }> {
  const holder = await startService('unshare', ['--net', 'sh', '-c', 'echo ready; exec sleep 86400'], {
    ready: /ready/,
  });
  const [ip, name, inside] = [pathOf(iproute), `bpc${holder.pid}`, ['--target', String(holder.pid), '--net']];
  await run(ip, ['link', 'add', name, 'type', 'veth', 'peer', 'name', 'eth0', 'netns', String(holder.pid)]);
  await run(ip, ['address', 'add', `${subnet}.1/30`, 'dev', name]);
  await run(ip, ['link', 'set', name, 'up']);
  await run('nsenter', [...inside, ip, 'address', 'add', `${subnet}.2/30`, 'dev', 'eth0']);
  await run('nsenter', [...inside, ip, 'link', 'set', 'eth0', 'up']);
  return { holder, inside };
}

/** A throwaway Janus that knows no STUN server. It needs root. */
export async function startJanus(): Promise<JanusServer> {
  // From the range that is set aside for test networks.
  const subnet = `198.${randomInt(18, 20)}.${randomInt(256)}`;
  const { holder, inside } = await openNetwork(subnet);
  const folder = mkdtempSync(join(tmpdir(), 'bpc-janus-'));
  for (const [name, text] of Object.entries(configuration)) writeFileSync(join(folder, name), `${text}\n`);
  const args = [...inside, pathOf(janus), `--configs-folder=${folder}`, '--disable-colors'];
  const launch = (): Promise<Service> => startService('nsenter', args, { ready: /WebSockets thread started/ });
  let service = await launch();
  return {
    settings: { JANUS_URL: `ws://${subnet}.2:8188`, JANUS_SECRET: secret },
    ownAddress: `${subnet}.1`,
    pid: () => service.pid,
    kill: () => service.stop('SIGKILL'),
    start: async () => void (service = await launch()),
    async stop() {
      await Promise.all([service.stop('SIGKILL'), holder.stop('SIGKILL')]);
      rmSync(folder, { recursive: true });
    },
  };
}
