import { webRedirectPath } from '@bpc/protocol';
// Browsers offer their own SHA-256 only over HTTPS and on localhost.
import { sha256 } from '@noble/hashes/sha2';
import { nanoid } from 'nanoid';
import type { HandOff } from '@/utils/signInGrant';

const keyFor = (state: string | undefined): string => `sign-in/${state}`;
const verifierLength = 64;

function base64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** A full-page redirect. The tab's own storage carries the secret across it. */
export const handOff: HandOff = {
  async open(addressFor, destination) {
    const state = nanoid();
    const codeVerifier = nanoid(verifierLength);
    const codeChallenge = base64Url(sha256(codeVerifier));
    const url = await addressFor({ redirectUri: location.origin + webRedirectPath, codeChallenge, state });
    sessionStorage.setItem(keyFor(state), JSON.stringify({ codeVerifier, destination }));
    location.assign(url);
    return undefined;
  },
  resume(state) {
    const kept = sessionStorage.getItem(keyFor(state));
    sessionStorage.removeItem(keyFor(state));
    return kept ? (JSON.parse(kept) as ReturnType<HandOff['resume']>) : undefined;
  },
};
