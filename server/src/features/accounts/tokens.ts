import { subtle, type webcrypto } from 'node:crypto';
import type { AccessClaims } from '@bpc/protocol';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Clock, minute, second } from '../../platform/clock';
import type { Identity } from '../../platform/identity';
import { seal, unseal } from '../../platform/secrets';

const accessLifeMs = 15 * minute;

/** Short-lived JWTs. */
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;
  /** An app sends the same token many times, and checking a signature costs more than the rest of most requests. */
  private readonly verified = new LRUCache<string, AccessClaims>({ max: 20_000 });

  constructor(
    identity: Identity,
    private readonly clock: Clock,
  ) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    this.key = subtle.importKey('raw', identity.keyFor('access tokens'), algorithm, false, ['sign', 'verify']);
  }

  async sign(subject: Pick<AccessClaims, 'sub' | 'org' | 'dev'>): Promise<string> {
    const iat = Math.floor(this.clock.now().getTime() / second);
    return new SignJWT({ ...subject, iat, exp: iat + accessLifeMs / second })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(await this.key);
  }

  /** The claims of a token that is ours and has not expired. */
  async read(token: string): Promise<AccessClaims | undefined> {
    const currentDate = this.clock.now();
    const known = this.verified.get(token);
    if (known) return known.exp * second > currentDate.getTime() ? known : undefined;
    try {
      const { payload } = await jwtVerify<AccessClaims>(token, await this.key, { algorithms: ['HS256'], currentDate });
      this.verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }
}

export interface RefreshClaims {
  /** Random for each device, and stored only as a hash. */
  secret: string;
  generation: number;
}

/**
 * A refresh token is a device's secret and a counter, sealed. So every retry is answered with the same successor,
 * and a token that has been overtaken is recognised however old it is, with one row for each device.
 */
export class RefreshTokens {
  private readonly key: Uint8Array;

  constructor(identity: Identity) {
    this.key = identity.keyFor('refresh tokens');
  }

  sign({ secret, generation }: RefreshClaims): string {
    return seal(this.key, `${secret}.${generation}`);
  }

  read(token: string): RefreshClaims | undefined {
    const [secret, generation] = unseal(this.key, token)?.split('.') ?? [];
    return secret ? { secret, generation: Number(generation) } : undefined;
  }
}
