import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends Email {
  /** Whom the mail server was told to deliver to, whatever the headers say. */
  recipients: string[];
  /** The first address in the text. */
  link: string;
}

/** A real SMTP server on a free local port, which asks for a password and keeps what it is sent. */
export class MailServer {
  readonly mails: ReceivedMail[] = [];
  /** While set, every recipient is refused with this SMTP code. */
  refuseWith?: number;
  private readonly smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_, __, done) =>
      done(this.refuseWith ? Object.assign(new Error('Refused'), { responseCode: this.refuseWith }) : undefined),
    onData: (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then((mail) => {
          this.mails.push({ ...mail, recipients, link: /^https?:\S+$/m.exec(mail.text ?? '')?.[0] ?? '' });
          done();
        }, done);
    },
  });

  static async start(): Promise<MailServer> {
    const server = new MailServer();
    // A sender that is killed resets its connection.
    server.smtp.on('error', () => {});
    await once(server.smtp.listen(0, '127.0.0.1'), 'listening');
    return server;
  }

  /** What makes a server send its mail here. */
  get settings(): Record<'SMTP_URL' | 'MAIL_FROM', string> {
    const { port } = this.smtp.server.address() as AddressInfo;
    return { SMTP_URL: `smtp://chat:p%40ss%20word@127.0.0.1:${port}`, MAIL_FROM: 'Acme Chat <chat@example.com>' };
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }
}
