import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Attachment } from '@bpc/protocol';
import type { TestClient, TestServer } from '../support';

export function fileForm(name: string, bytes: string | Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export async function upload(owner: TestClient, name: string, bytes: string | Uint8Array): Promise<Attachment> {
  const { status, body } = await owner.request('POST', '/attachments', fileForm(name, bytes));
  if (status !== 200) throw new Error(body.error.message);
  return body;
}

export const onDisk = (server: TestServer) =>
  readdirSync(server.settings.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /files|incoming/.test(entry.parentPath))
    .map((entry) => join(entry.parentPath, entry.name));
