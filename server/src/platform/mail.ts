import { randomUUID } from 'node:crypto';
import type { Transporter } from 'nodemailer';
import { type Clock, second, timestamp } from './clock';
import type { MailSettings } from './config';
import type { Database, Transaction } from './database/database';
import type { Identity } from './identity';
import type { JobKind, Jobs } from './jobs';
import type { Log } from './log';
import { sealed } from './sealed';
import { decrypt, encrypt } from './secrets';
import { Signal } from './signal';

/** Plain text only, so that nothing which people typed can become markup. */
export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  /** An iCalendar object, which mail programs show as an invitation. */
  icalEvent?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

/** A moment as a mail words it. */
export function zonedTime(moment: string, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone });
  return `${format.format(new Date(moment))} (${timeZone})`;
}

/** What a mail was for: a link by its hash, or a meeting by its id. */
interface Topic {
  kind: 'link' | 'meeting';
  id: string;
  /** The recipient, if they have an account. */
  userId?: string;
}

interface Queued {
  id: string;
  topic?: Topic;
  /** Encrypted, since a mail may hold a link that opens an account. */
  mail: string;
}

/** A large batch goes out at this pace, so that other jobs do not wait behind it. */
const bulkGapMs = 250;
const bulkAtOnce = 10;

export async function createMailTransport({ url }: MailSettings): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const { password, hostname } = new URL(url);
  return createTransport({
    url,
    pool: true,
    maxConnections: 3,
    // The password never crosses a network in the clear.
    requireTLS: Boolean(password) && !['localhost', '127.0.0.1', '[::1]'].includes(hostname),
    // Within a job's lease, after which the mail would be sent a second time.
    connectionTimeout: 10 * second,
    greetingTimeout: 10 * second,
    socketTimeout: 30 * second,
  });
}

/** Mail through the operator's SMTP server, as jobs that outlast a restart and are tried again. */
export class Mailer {
  /** Emitted when a mail that has a topic is given up. */
  readonly failed = new Signal<Topic & { address: string }>();
  private readonly job: JobKind<Queued>;
  private readonly key: Uint8Array;
  private transport?: Promise<Transporter>;
  private bulkEndsAt = 0;

  constructor(
    private readonly settings: MailSettings | undefined,
    private readonly parts: { database: Database; jobs: Jobs; identity: Identity; clock: Clock; log: Log },
  ) {
    this.key = parts.identity.keyFor(sealed.mail.purpose);
    this.job = parts.jobs.define('mail', (queued: Queued, isLastTry) => this.attempt(queued, isLastTry));
  }

  get enabled(): boolean {
    return this.settings !== undefined;
  }

  /** Sends a mail if `tx` commits. Returns false, having done nothing, while mail is not set up. */
  async send(tx: Transaction, mail: Mail, { bulk, topic }: { bulk?: boolean; topic?: Topic } = {}): Promise<boolean> {
    if (!this.enabled) return false;
    const encrypted = await encrypt(this.key, JSON.stringify(mail));
    await this.job.schedule(
      tx,
      { id: randomUUID(), topic, mail: encrypted },
      { at: bulk ? this.nextBulkTurn() : undefined },
    );
    return true;
  }

  async close(): Promise<void> {
    (await this.transport)?.close();
  }

  private nextBulkTurn(): string | undefined {
    const { clock } = this.parts;
    const now = clock.now().getTime();
    this.bulkEndsAt = Math.max(this.bulkEndsAt, now) + bulkGapMs;
    const waitMs = this.bulkEndsAt - now - bulkAtOnce * bulkGapMs;
    return waitMs > 0 ? timestamp(clock, waitMs) : undefined;
  }

  private async attempt({ id, topic, mail: encrypted }: Queued, isLastTry: boolean): Promise<void> {
    const { database, log } = this.parts;
    const mail = JSON.parse(await decrypt(this.key, encrypted)) as Mail;
    try {
      await this.deliver(id, mail);
    } catch (err) {
      const { command, responseCode = 0 } = err as { command?: string; responseCode?: number };
      // Only an unknown recipient is final at once. A wrong setting may yet be put right.
      if (!isLastTry && (command !== 'RCPT TO' || responseCode < 500)) throw err;
      log.warn({ err }, 'a mail could not be delivered');
      if (topic) await database.write((tx) => this.failed.emit(tx, { ...topic, address: mail.to.address }));
    }
  }

  private async deliver(id: string, mail: Mail): Promise<void> {
    const { settings } = this;
    if (!settings) throw new Error('A mail is waiting, but this server has no SMTP_URL.');
    const transport = await (this.transport ??= createMailTransport(settings));
    await transport.sendMail({
      ...mail,
      from: settings.from,
      // The same at each try, so that a mailbox can drop a repeat.
      messageId: `<${id}@${settings.from.address.split('@').at(-1)}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  }
}
