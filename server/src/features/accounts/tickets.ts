import { minute, timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { hashSecret, newSecret } from '../../platform/secrets';
import { insertTicket, takeTicket } from './store/signInTickets';

export const ticketLifeMs = 10 * minute;

/** Secrets that carry one step of a sign-in to the next. Each works once, briefly, and for its own purpose alone. */
export class Tickets<Contents> {
  constructor(
    private readonly platform: Platform,
    private readonly purpose: string,
  ) {}

  async issue(contents: Contents): Promise<string> {
    const secret = newSecret();
    const { database, clock } = this.platform;
    const row = {
      hash: hashSecret(secret),
      purpose: this.purpose,
      contents: JSON.stringify(contents),
      expiresAt: timestamp(clock, ticketLifeMs),
    };
    await database.write((tx) => insertTicket(tx, row, timestamp(clock)));
    return secret;
  }

  async spend(secret: string): Promise<Contents | undefined> {
    const { database, clock } = this.platform;
    const row = await takeTicket(database, hashSecret(secret), this.purpose, timestamp(clock));
    return row && (JSON.parse(row.contents) as Contents);
  }
}
