import { createPrivateKey } from 'node:crypto';
import { callChannel, channelOf, isRing, type PushNote } from '@bpc/protocol';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { type Clock, hour, minute } from '../clock';
import type { FcmSettings } from '../config';
import { readKeyFile } from '../keyFile';
import { Credential } from './credential';
import { answerTimeoutMs, lifeSecondsOf, outcomeOf, type PushOutcome, type PushSender } from './sender';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

interface FcmError {
  error?: { status?: string; details?: { errorCode?: string; fieldViolations?: { field: string }[] }[] };
}

/** Data alone, under the keys from which expo-notifications draws a notification. With no title, it draws none. */
function toData(note: PushNote): Record<string, string> {
  const body = JSON.stringify(note);
  if (note.type !== 'alert') return { body };
  const actions = isRing(note) && { categoryId: callChannel };
  return { title: note.title, message: note.body, tag: note.tag, channelId: channelOf(note), ...actions, body };
}

/** Google's push gateway, by its HTTP v1 interface and a service account. */
export class Fcm implements PushSender<'fcm'> {
  private readonly account: z.infer<typeof serviceAccountSchema>;
  private readonly credential: Credential;

  constructor(
    private readonly settings: FcmSettings,
    private readonly clock: Clock,
  ) {
    this.account = readKeyFile('FCM_KEY_FILE', settings.keyFile, "a Firebase service account's JSON key", (bytes) =>
      serviceAccountSchema.parse(JSON.parse(bytes.toString())),
    );
    this.credential = new Credential(clock, 50 * minute, () => this.signIn());
  }

  async send({ token }: { token: string }, note: PushNote): Promise<PushOutcome> {
    const android = {
      priority: note.type === 'alert' || note.callId ? 'HIGH' : 'NORMAL',
      ttl: `${lifeSecondsOf(note)}s`,
      // A call's end takes the place of a ring that is still waiting. Google keeps only four keys, so messages use none.
      collapse_key: note.callId,
    };
    const response = await fetch(`${this.settings.url}/v1/projects/${this.account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await this.credential.get()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: { token, data: toData(note), android } }),
      signal: AbortSignal.timeout(answerTimeoutMs),
    });
    const { status = '', details = [] } = ((await response.json()) as FcmError).error ?? {};
    const isDead = details.some(
      ({ errorCode = '', fieldViolations = [] }) =>
        ['UNREGISTERED', 'SENDER_ID_MISMATCH'].includes(errorCode) ||
        fieldViolations.some(({ field }) => field === 'message.token'),
    );
    if (isDead) return { result: 'gone' };
    if (response.status !== 401) return outcomeOf(response.status, status, response.headers.get('retry-after'));
    this.credential.forget();
    return { result: 'retry', reason: status };
  }

  private async signIn(): Promise<string> {
    const { client_email: issuer, token_uri: url, private_key: key } = this.account;
    const now = this.clock.now();
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(issuer)
      .setAudience(url)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + hour))
      .sign(key);
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(answerTimeoutMs),
    });
    if (!response.ok) throw new Error(`Google refused the service account (${response.status}).`);
    return ((await response.json()) as { access_token: string }).access_token;
  }
}
