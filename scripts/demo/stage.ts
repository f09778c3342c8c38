// What every part of the story is told with: the server, the people, and the passing of time.
import { setTimeout as delay } from 'node:timers/promises';
import { type Attachment, type Message, type RouteInput, routes, type Tokens } from '@bpc/protocol';
import { apiClient, type Call } from '../apiClient';

/** A running server. A `ServerProcess` is one. */
export interface DemoServer {
  loopbackUrl: string;
  /** Runs a command with `--json`, and gives the first object that it prints. */
  cli(...args: string[]): Promise<Record<string, string>>;
}

/** The server's time, where it can be moved. Without it, the whole story happens at once. */
export interface StoryClock {
  now(): number;
  advance(ms: number): void;
}

export interface Profile {
  name: string;
  title: string;
  email: string;
  number: string;
}

type Extras = Omit<RouteInput<typeof routes.postMessage>['body'], 'body'>;

export function fileForm(name: string, bytes: Uint8Array | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}

/** A made-up person, signed in on one device. */
export class DemoPerson {
  readonly name: string;
  readonly email: string;
  readonly number: string;
  readonly call: Call;

  constructor(
    private readonly url: string,
    readonly id: string,
    profile: Profile,
    readonly password: string,
    public tokens: Tokens,
  ) {
    ({ name: this.name, email: this.email, number: this.number } = profile);
    this.call = apiClient(url, () => this.tokens.accessToken);
  }

  /** An access token lasts 15 minutes. */
  async renew(): Promise<void> {
    this.tokens = await apiClient(this.url)(routes.issueTokens, { body: { refreshToken: this.tokens.refreshToken } });
  }

  say(conversationId: string, body: string, extras: Extras = {}): Promise<Message> {
    return this.call(routes.postMessage, { params: { id: conversationId }, body: { body, ...extras } });
  }

  reply({ conversationId, id }: Message, body: string): Promise<Message> {
    return this.say(conversationId, body, { threadId: id });
  }

  async react({ id }: Message, emoji: string): Promise<void> {
    await this.call(routes.addReaction, { params: { id, emoji } });
  }

  upload(name: string, bytes: Uint8Array | string): Promise<Attachment> {
    return this.call(routes.uploadAttachment, { body: fileForm(name, bytes) });
  }
}

export type Cast = Record<'maya' | 'theo' | 'ines' | 'kwame' | 'hana' | 'omar' | 'ruth', DemoPerson>;

export interface Stage {
  server: DemoServer;
  people: Cast;
  /** For the files that commands read. */
  folder: string;
  /** The server's time, some days on, as an instant. */
  inDays: (days: number) => string;
  /** Lets time pass, where the server's clock can be moved. */
  pass: (minutes: number) => Promise<void>;
}

/** Asks again until the server's own timers have done their part. */
export async function until<Found>(
  what: string,
  look: () => Promise<Found | false | null | undefined>,
): Promise<Found> {
  for (const deadline = performance.now() + 60_000; performance.now() < deadline; await delay(50)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`The demo waited a minute for ${what}.`);
}
