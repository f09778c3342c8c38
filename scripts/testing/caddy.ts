import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from '../commands';
import { freePort } from '../freePort';
import { startService } from '../services';
import { caddy, pathOf } from './programs';

/** Caddy on loopback with deploy/Caddyfile, under another address. Its own CA signs, and nothing is made to trust it. */
export async function startCaddy(publicUrl: string, serverUrl: string): Promise<{ stop: () => Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'bpc-caddy-'));
  const options = [
    ...['admin off', 'local_certs', 'skip_install_trust', 'ocsp_stapling off', 'default_bind 127.0.0.1'],
    ...[`http_port ${await freePort()}`, 'auto_https disable_redirects'],
  ];
  const site = readFileSync(join(root, 'deploy/Caddyfile'), 'utf8')
    .replace('chat.example.com', publicUrl)
    .replace('127.0.0.1:4000', new URL(serverUrl).host);
  writeFileSync(join(folder, 'Caddyfile'), `{\n${options.join('\n')}\n}\n${site}`);
  const service = await startService(pathOf(caddy), ['run'], {
    cwd: folder,
    env: { HOME: folder },
    ready: /certificate obtained successfully/,
  });
  return {
    async stop() {
      await service.stop('SIGKILL');
      rmSync(folder, { recursive: true });
    },
  };
}
