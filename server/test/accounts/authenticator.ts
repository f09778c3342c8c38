import { createHash, createPrivateKey, generateKeyPairSync, type JsonWebKey, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

export interface SavedPasskey {
  id: string;
  key: JsonWebKey;
}

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const flags = { present: 0x01, verified: 0x04, withKey: 0x40 };

/** One passkey with the browser around it, by the byte layouts in the WebAuthn standard. Its fields can be spoilt. */
export class Authenticator {
  id = randomBytes(16);
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  counter = 0;
  verifiesUser = true;

  constructor(
    public origin: string,
    saved?: SavedPasskey,
  ) {
    if (!saved) return;
    this.id = Buffer.from(saved.id, 'base64url');
    this.keys.privateKey = createPrivateKey({ key: saved.key, format: 'jwk' });
  }

  /** Enough to sign in with it later. */
  saved(): SavedPasskey {
    return { id: this.id.toString('base64url'), key: this.keys.privateKey.export({ format: 'jwk' }) };
  }

  create(options: unknown) {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const point = [x, y].map((part, index) => [-2 - index, new Uint8Array(Buffer.from(part!, 'base64url'))] as const);
    const key = isoCBOR.encode(new Map<number, Cbor>([[1, 2], [3, -7], [-1, 1], ...point]));
    const data = Buffer.concat([
      this.data(flags.withKey),
      Buffer.alloc(16),
      Buffer.from([0, this.id.length]),
      this.id,
      key,
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, Cbor>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(data)],
      ]),
    );
    return this.answer({ clientDataJSON: this.clientData('create', options), attestationObject });
  }

  get(options: unknown) {
    this.counter++;
    const [authenticatorData, clientDataJSON] = [this.data(), this.clientData('get', options)];
    const signature = sign('sha256', Buffer.concat([authenticatorData, sha256(clientDataJSON)]), this.keys.privateKey);
    return this.answer({ clientDataJSON, authenticatorData, signature });
  }

  private data(extraFlags = 0) {
    const tail = Buffer.from([flags.present | (this.verifiesUser ? flags.verified : 0) | extraFlags, 0, 0, 0, 0]);
    tail.writeUInt32BE(this.counter, 1);
    return Buffer.concat([sha256(new URL(this.origin).hostname), tail]);
  }

  private clientData(kind: string, options: unknown) {
    const { challenge } = options as { challenge: string };
    return Buffer.from(JSON.stringify({ type: `webauthn.${kind}`, challenge, origin: this.origin }));
  }

  private answer(parts: Record<string, Uint8Array>) {
    const id = this.id.toString('base64url');
    const response = Object.entries(parts).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]);
    return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response: Object.fromEntries(response) };
  }
}
