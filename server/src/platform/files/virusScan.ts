import { createReadStream } from 'node:fs';
import type { NetConnectOpts } from 'node:net';
import { Refusal } from '@bpc/protocol';
import { second } from '../clock';
import type { Log } from '../log';
import type { SecurityLog } from '../securityLog';
import { scanWithClamd } from './clamd';

/** The app gives an upload up after a minute's silence, and should hear the cause first. */
export const scanLimitMs = 45 * second;

/** With a clamd set up, only a file that it calls clean gets past. With none, nothing is contacted. */
export class VirusScan {
  constructor(
    private readonly clamd: NetConnectOpts | undefined,
    private readonly log: Log,
    private readonly securityLog: SecurityLog,
  ) {}

  /** `userId` is the sender, unless the file came from the carrier. */
  async requireClean(path: string, userId?: string): Promise<void> {
    if (!this.clamd) return;
    const bytes = createReadStream(path);
    const outcome = await scanWithClamd(this.clamd, bytes, scanLimitMs)
      .catch((err: unknown) => {
        this.log.error({ err }, 'could not scan a file, so it was refused: check CLAMD_ADDRESS');
        throw new Refusal(
          'unavailable',
          'The virus scanner did not answer, so the file was not taken. Try again shortly.',
        );
      })
      .finally(() => bytes.destroy());
    if (outcome.found === 'nothing') return;
    if (outcome.found === 'limit') {
      this.log.warn({ limit: outcome.limit }, 'a file was past a limit of clamd, so it was refused');
      throw new Refusal('too_large', 'This file is too large, or too deeply packed, for the virus scanner to check.');
    }
    this.securityLog.record('virusFound', { userId, signature: outcome.signature });
    throw new Refusal('invalid', 'The virus scanner found something harmful in this file, so it was refused.');
  }
}
