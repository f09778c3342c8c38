import { createHmac } from 'node:crypto';
import type { IceServer } from '@bpc/protocol';
import { hour, second } from './clock';
import type { Platform } from './platform';

const credentialLifeMs = hour;

/** The operator's TURN server, with credentials in the form that coturn's `use-auth-secret` checks. */
export function iceServersFor(
  { config: { turn }, clock }: Pick<Platform, 'config' | 'clock'>,
  holder: string,
): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor((clock.now().getTime() + credentialLifeMs) / second)}:${holder}`;
  return [{ urls: turn.urls, username, credential: createHmac('sha1', turn.secret).update(username).digest('base64') }];
}
