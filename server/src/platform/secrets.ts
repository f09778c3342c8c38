import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What is stored in a secret's place. It is also PKCE's S256 transform. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

/** Appends proof that this server wrote `text`. */
export function seal(key: Uint8Array, text: string): string {
  return `${text}.${createHmac('sha256', key).update(text).digest('base64url')}`;
}

/** The text inside a sealed value, unless it was altered or sealed with another key. */
export function unseal(key: Uint8Array, sealed: string): string | undefined {
  const text = sealed.slice(0, sealed.lastIndexOf('.'));
  const [given, expected] = [Buffer.from(sealed), Buffer.from(seal(key, text))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? text : undefined;
}

/** For a secret that must be read again, such as the server's password at another service. */
export function encrypt(key: Uint8Array, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);
}

export async function decrypt(key: Uint8Array, encrypted: string): Promise<string> {
  return Buffer.from((await compactDecrypt(encrypted, key)).plaintext).toString();
}
