// Local servers that check requests, and answer them, as each gateway's documentation says.
import { createECDH, createPublicKey, generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { PushNote, PushTarget } from '@bpc/protocol';
import ece from 'http_ece';
import { jwtVerify } from 'jose';
import { expect } from 'vitest';
import type { Clock } from '../../src/platform/clock';
import { cleanUp } from '../support/cleanUp';
import { scratchDir } from '../support/storage';

export interface Reply {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

interface Delivery {
  urgent: boolean;
  lifeSeconds: number;
  collapseKey?: unknown;
  category?: string;
  channel?: string;
}

export interface Gateway {
  settings: Record<string, string>;
  target: PushTarget;
  /** The notes that it took. */
  notes: PushNote[];
  requests: number;
  /** How each note was to be delivered, in the gateway's own terms. */
  deliveries: Delivery[];
  /** Runs while a request is in the gateway's hands, before it takes the note. */
  meanwhile?: () => Promise<unknown>;
  /** Answers to give, in turn, before it takes notes again. */
  faults: Reply[];
}

type Request = Readable & { url?: string; headers: IncomingHttpHeaders };
type Response = { writeHead(status: number, headers?: Record<string, string>): { end(body: string): unknown } };

async function serve(server: Server, answer: (request: Request, body: Buffer) => Promise<Reply>) {
  server.on('request', (request: Request, response: Response) => {
    void buffer(request)
      .then((body) => answer(request, body))
      .catch((error: Error): Reply => ({ status: 400, body: { reason: error.message } }))
      .then(({ status, body, headers }) => response.writeHead(status, headers).end(body ? JSON.stringify(body) : ''));
  });
  server.on('connection', (socket: Socket) => socket.on('error', () => {}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanUp(() => server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function take(gateway: Gateway, note: PushNote, delivery: Delivery, success: Reply) {
  await gateway.meanwhile?.();
  gateway.deliveries.push(delivery);
  gateway.requests += 1;
  const fault = gateway.faults.shift();
  if (!fault) gateway.notes.push(note);
  return fault ?? success;
}

function keyFile(contents: string) {
  const path = join(scratchDir(), 'key');
  writeFileSync(path, contents);
  return path;
}

export async function apnsGateway(clock: Clock) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const token = randomBytes(32).toString('hex');
  const url = await serve(createHttp2Server(), async ({ url: path, headers }, bytes) => {
    const rules = { issuer: 'TEAM', maxTokenAge: '1h', currentDate: clock.now() };
    const { protectedHeader } = await jwtVerify(headers.authorization!.replace('bearer ', ''), publicKey, rules);
    const { aps, body: note } = JSON.parse(bytes.toString());
    expect([path, protectedHeader.kid, headers['apns-topic']]).toEqual([
      `/3/device/${token}`,
      'KEY',
      'org.example.chat',
    ]);
    expect([headers['apns-push-type'], headers['apns-priority'], aps.alert?.title ?? aps]).toEqual(
      note.type === 'alert' ? ['alert', '10', note.title] : ['background', '5', { 'content-available': 1 }],
    );
    expect(bytes.length <= 4096 && headers['apns-collapse-id']!.length <= 64).toBe(true);
    const delivery = {
      urgent: headers['apns-priority'] === '10',
      lifeSeconds: Number(headers['apns-expiration']) - Math.floor(clock.now().getTime() / 1000),
      collapseKey: headers['apns-collapse-id'],
      category: aps.category,
    };
    return take(gateway, note, delivery, { status: 200 });
  });
  const APNS_KEY_FILE = keyFile(privateKey.export({ type: 'pkcs8', format: 'pem' }).toString());
  const settings = {
    APNS_KEY_FILE,
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    APNS_TOPIC: 'org.example.chat',
    APNS_URL: url,
  };
  const gateway: Gateway = {
    settings,
    target: { service: 'apns', token },
    notes: [],
    deliveries: [],
    requests: 0,
    faults: [],
  };
  return gateway;
}

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export async function fcmGateway(clock: Clock, token = `instance:${randomBytes(32).toString('base64url')}`) {
  let accessToken = '';
  const url: string = await serve(createServer(), async ({ url: path, headers }, bytes) => {
    if (path === '/token') {
      const form = new URLSearchParams(bytes.toString());
      const rules = { issuer: 'chat@example.com', audience: `${url}/token`, currentDate: clock.now() };
      const { payload } = await jwtVerify(form.get('assertion')!, googleKeys.publicKey, rules);
      expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
      expect(payload.scope).toBe('https://www.googleapis.com/auth/firebase.messaging');
      accessToken = randomBytes(8).toString('hex');
      return { status: 200, body: { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' } };
    }
    const { message } = JSON.parse(bytes.toString());
    expect([path, headers.authorization, message.token]).toEqual([
      '/v1/projects/acme/messages:send',
      `Bearer ${accessToken}`,
      token,
    ]);
    expect(Object.values(message.data).every((value) => typeof value === 'string') && bytes.length <= 4096).toBe(true);
    const { android, data } = message;
    const delivery = {
      urgent: android.priority === 'HIGH',
      lifeSeconds: parseInt(android.ttl),
      collapseKey: android.collapse_key,
      category: data.categoryId,
      channel: data.channelId,
    };
    return take(gateway, JSON.parse(data.body), delivery, { status: 200, body: { name: 'projects/acme/messages/1' } });
  });
  const private_key = googleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = { project_id: 'acme', client_email: 'chat@example.com', private_key, token_uri: `${url}/token` };
  const settings = { FCM_KEY_FILE: keyFile(JSON.stringify(account)), FCM_URL: url };
  const gateway: Gateway = {
    settings,
    target: { service: 'fcm', token },
    notes: [],
    deliveries: [],
    requests: 0,
    faults: [],
  };
  return gateway;
}

export async function webGateway() {
  const browser = createECDH('prime256v1');
  const keys = { p256dh: browser.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const url: string = await serve(createServer(), async ({ headers }, bytes) => {
    const [, signed, key] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization!)!;
    const point = Buffer.from(key, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
    await jwtVerify(signed, createPublicKey({ key: { kty: 'EC', crv: 'P-256', x, y }, format: 'jwk' }), {
      audience: url,
    });
    expect([headers['content-encoding'], Number(headers.ttl) > 0, bytes.length <= 4096]).toEqual([
      'aes128gcm',
      true,
      true,
    ]);
    const plain = ece.decrypt(bytes, { version: 'aes128gcm', privateKey: browser, authSecret: keys.auth });
    const delivery = {
      urgent: headers.urgency === 'high',
      lifeSeconds: Number(headers.ttl),
      collapseKey: headers.topic,
    };
    return take(gateway, JSON.parse(plain.toString()), delivery, { status: 201 });
  });
  const target = { service: 'web', endpoint: `${url}/subscription`, keys } as const;
  const gateway: Gateway = {
    settings: { OUTBOUND_ALLOW: '127.0.0.1' },
    target,
    notes: [],
    deliveries: [],
    requests: 0,
    faults: [],
  };
  return gateway;
}
