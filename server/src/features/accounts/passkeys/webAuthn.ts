import { isIP } from 'node:net';
import type { NewCredential, PasskeyProof } from '@bpc/protocol';
import type { UserRow } from '../tables';
import { ticketLifeMs } from '../tickets';
import type { PasskeyRow } from './store';

// It takes a while to load, which no command and no start should wait for.
const library = (): Promise<typeof import('@simplewebauthn/server')> => import('@simplewebauthn/server');

const bytesOf = (base64Url: string): Uint8Array<ArrayBuffer> => new Uint8Array(Buffer.from(base64Url, 'base64url'));
const hostOf = (site: string): string => new URL(site).hostname;

/** Browsers make passkeys only for a host name, and only over HTTPS or on localhost. */
export function supportsPasskeys(site: string): boolean {
  const { protocol, hostname } = new URL(site);
  if (isIP(hostname) || hostname.startsWith('[')) return false;
  return protocol === 'https:' || /(^|\.)localhost$/.test(hostname);
}

/** The challenge that a browser says it answered. Checking the answer proves that. */
export function challengeOf({ response }: NewCredential | PasskeyProof): string {
  try {
    return String(
      (JSON.parse(Buffer.from(response.clientDataJSON, 'base64url').toString()) as { challenge: unknown }).challenge,
    );
  } catch {
    return '';
  }
}

export async function creationOptions(
  site: string,
  challenge: string,
  user: UserRow,
  held: PasskeyRow[],
): Promise<unknown> {
  return (await library()).generateRegistrationOptions({
    rpName: 'Business Phone Chat',
    rpID: hostOf(site),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    challenge: bytesOf(challenge),
    timeout: ticketLifeMs,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

/** It names no credentials, so it is the same for every email. */
export async function requestOptions(site: string, challenge: string): Promise<unknown> {
  return (await library()).generateAuthenticationOptions({
    rpID: hostOf(site),
    challenge: bytesOf(challenge),
    timeout: ticketLifeMs,
    userVerification: 'required',
  });
}

/** The key inside a new credential, if it is sound. */
export async function readCredential(
  site: string,
  response: NewCredential,
): Promise<Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'counter'> | undefined> {
  const { verifyRegistrationResponse } = await library();
  const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
  try {
    // No certificates were asked for, and checking any would fetch from the addresses inside them.
    const attestation = decodeAttestationObject(bytesOf(response.response.attestationObject));
    if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c')) return undefined;
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      expectedChallenge: challengeOf(response),
      expectedOrigin: site,
      expectedRPID: hostOf(site),
    });
    if (!registrationInfo) return undefined;
    const { id, publicKey, counter } = registrationInfo.credential;
    return { credentialId: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
  } catch {
    return undefined;
  }
}

/** The passkey's new counter, if the proof is sound. */
export async function checkProof(
  site: string,
  response: PasskeyProof,
  passkey: PasskeyRow,
): Promise<number | undefined> {
  const { verifyAuthenticationResponse } = await library();
  const outcome = await verifyAuthenticationResponse({
    response,
    expectedChallenge: challengeOf(response),
    expectedOrigin: site,
    expectedRPID: hostOf(site),
    credential: { id: passkey.credentialId, publicKey: bytesOf(passkey.publicKey), counter: passkey.counter },
  }).catch(() => undefined);
  return outcome?.verified ? outcome.authenticationInfo.newCounter : undefined;
}
