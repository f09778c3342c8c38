import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../freePort';
import { startService } from '../services';
import { pathOf, radicale } from './programs';

interface Card {
  name: string;
  number: string;
  company?: string;
  title?: string;
}

export interface Radicale {
  origin: string;
  /** The body of `POST /integrations` that connects its one address book. */
  connection: { provider: 'carddav'; url: string; username: string; password: string };
  /** Adds or replaces the card with this id. */
  put(id: string, card: Card): Promise<void>;
  remove(id: string): Promise<void>;
  /** Also removes its files. Calling it again does no harm. */
  stop(): Promise<void>;
}

const [username, password] = ['office', 'pässword of the office'];

const newAddressBook = `<mkcol xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:carddav">
  <set><prop><resourcetype><collection/><c:addressbook/></resourcetype></prop></set>
</mkcol>`;

/** A throwaway CardDAV server on loopback, which a server reaches with `OUTBOUND_ALLOW=127.0.0.1`. */
export async function startRadicale(): Promise<Radicale> {
  const folder = mkdtempSync(join(tmpdir(), 'bpc-radicale-'));
  const host = `127.0.0.1:${await freePort()}`;
  const config = [
    `[server]\nhosts = ${host}`,
    `[auth]\ntype = htpasswd\nhtpasswd_filename = ${folder}/users\nhtpasswd_encryption = plain\ndelay = 0`,
    `[storage]\nfilesystem_folder = ${folder}/books`,
    '[logging]\nlevel = info',
  ];
  writeFileSync(join(folder, 'users'), `${username}:${password}\n`);
  writeFileSync(join(folder, 'config'), config.join('\n'));
  const service = await startService(pathOf(radicale), ['--config', join(folder, 'config')], {
    ready: /Radicale server ready/,
  });
  const url = `http://${host}/${username}/customers/`;

  async function send(method: string, path: string, body?: string): Promise<void> {
    const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
    const answer = await fetch(url + path, { method, body, headers: { authorization } });
    if (!answer.ok) throw new Error(`Radicale answered ${method} with ${answer.status}: ${await answer.text()}`);
  }

  await send('MKCOL', '', newAddressBook);
  return {
    origin: `http://${host}`,
    connection: { provider: 'carddav', url, username, password },
    put(id, { name, number, company, title }) {
      const fields = Object.entries({ UID: id, FN: name, N: `${name};;;;`, TEL: number, ORG: company, TITLE: title });
      const lines = fields.flatMap(([field, value]) => (value ? [`${field}:${value}`] : []));
      return send('PUT', `${id}.vcf`, ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n'));
    },
    remove: (id) => send('DELETE', `${id}.vcf`),
    async stop() {
      await service.stop('SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
