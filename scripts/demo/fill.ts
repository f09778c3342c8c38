import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CreatedWebhook } from '@bpc/protocol';
import { type EarlierChat, tellEarlierChat, tellRecentChat } from './chat';
import { foundCompany, setHours } from './people';
import {
  addContacts,
  type Calls,
  type Contacts,
  type EachWay,
  tellCalls,
  tellTextsAndFaxes,
  untilDelivered,
} from './phone';
import { handOutTasks, holdMeeting, planMeetings, type Tasks } from './plans';
import { type Conversations, openConversations } from './rooms';
import type { Cast, DemoServer, Stage, StoryClock } from './stage';

export interface DemoOptions {
  /** Everyone's. Left out, it is random. */
  password?: string;
  /** Left out, this machine's. */
  timeZone?: string;
  clock?: StoryClock;
}

/** The people, and the ids of what they made. Maya is the administrator, and the calls, texts and faxes are hers. */
export interface Demo {
  orgId: string;
  people: Cast;
  conversations: Conversations;
  messages: EarlierChat['messages'] & { mention: string; scheduled: string };
  files: EarlierChat['files'];
  contacts: Contacts;
  calls: Calls;
  texts: EachWay;
  faxes: EachWay;
  meetings: Record<'past' | 'upcoming' | 'withGuest', string>;
  tasks: Tasks;
  webhook: CreatedWebhook;
}

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;

/** How long before its end the story begins. */
export const storyMs = dayMs + 5 * 60 * minuteMs;

/**
 * Makes a small company on a running server, through its API and commands alone.
 * A server can hold only one, since emails and numbers are its people's own.
 */
export async function fillDemo(server: DemoServer, options: DemoOptions = {}): Promise<Demo> {
  const { password = randomBytes(9).toString('hex'), timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } =
    options;
  const { clock } = options;
  const endsAt = clock ? clock.now() + storyMs : Date.now();
  const { orgId, people } = await foundCompany(server, { password, timeZone });

  let unrenewedMinutes = 0;
  async function pass(minutes: number): Promise<void> {
    if (!clock) return;
    clock.advance(minutes * minuteMs);
    if ((unrenewedMinutes += minutes) < 10) return;
    unrenewedMinutes = 0;
    await Promise.all(Object.values(people).map((person) => person.renew()));
  }
  const passUntil = (minutesLeft: number): Promise<void> =>
    pass((endsAt - (clock?.now() ?? 0)) / minuteMs - minutesLeft);
  const inDays = (days: number): string => new Date(endsAt + days * dayMs).toISOString();
  const folder = await mkdtemp(join(tmpdir(), 'bpc-demo-files-'));
  const stage: Stage = { server, people, folder, pass, inDays };

  try {
    const conversations = await openConversations(stage);
    const contacts = await addContacts(stage, conversations.larkspur);
    const past = await holdMeeting(stage, conversations);
    const { messages, files } = await tellEarlierChat(stage, conversations);
    await passUntil(110);
    const { texts, faxes } = await tellTextsAndFaxes(stage);
    const tasks = await handOutTasks(stage, conversations, contacts);
    const calls = await tellCalls(stage, conversations.larkspur);
    const meetings = { past, ...(await planMeetings(stage)) };
    await passUntil(30);
    const { webhook, ...recent } = await tellRecentChat(stage, conversations);
    await untilDelivered(stage);
    await setHours(stage, timeZone);
    // Tokens are handed back with their whole life ahead of them.
    unrenewedMinutes = Infinity;
    await passUntil(1);
    const made = { conversations, files, contacts, calls, texts, faxes, meetings, tasks, webhook };
    return { orgId, people, messages: { ...messages, ...recent }, ...made };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
