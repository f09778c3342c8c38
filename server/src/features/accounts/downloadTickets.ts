import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import { seal, unseal } from '../../platform/secrets';
import type { Sessions } from './sessions';

/** A browser's download cannot send a token, so its address carries a ticket, which ends with the device's session. */
export class DownloadTickets {
  private readonly key: Uint8Array;

  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
    private readonly kind: { purpose: string; lifeMs: number },
  ) {
    this.key = platform.identity.keyFor(kind.purpose);
  }

  /** No part of the subject may hold a full stop. */
  issue(deviceId: string, subject: string[]): string {
    return seal(this.key, [deviceId, this.platform.clock.now().getTime() + this.kind.lifeMs, ...subject].join('.'));
  }

  async subjectOf(ticket: string): Promise<string[]> {
    const [deviceId = '', expiresAt = 0, ...subject] = unseal(this.key, ticket)?.split('.') ?? [];
    const isFresh = Number(expiresAt) > this.platform.clock.now().getTime();
    if (!isFresh || !(await this.sessions.isLive(deviceId))) throw notFound('file');
    return subject;
  }
}
