import {
  type CallRecord,
  isLiveCall,
  type Message,
  type OrganisationEvent,
  plainText,
  type Reference,
  type WebhookData,
  type WebhookEvent,
} from '@bpc/protocol';
import type { Accounts } from '../../accounts';
import type { CallChange, Calls } from '../../calls';
import type { Contacts } from '../../contacts';
import type { Faxes } from '../../fax';
import type { Messaging } from '../../messaging';
import type { Texts } from '../../texts';
import type { Events } from './events';
import { deleteOfMessages } from './store';

function callEvents({ record, before }: CallChange): OrganisationEvent[] {
  const wasWaiting = !before || before.state === 'ringing' || before.state === 'dialing';
  const isOver = !isLiveCall(record) && (!before || isLiveCall(before));
  // The cover's own record tells of a call that went to them.
  const tookPart = record.reason !== 'off_duty' || !record.cover;
  const happened: [OrganisationEvent, boolean][] = [
    ['call.started', tookPart && !before],
    ['call.answered', wasWaiting && record.answeredAt !== null],
    [record.state === 'missed' && record.direction === 'inbound' ? 'call.missed' : 'call.ended', tookPart && isOver],
    ['voicemail.received', record.voicemail !== null && (before?.voicemail ?? 'leaving') === 'leaving'],
  ];
  return happened.filter(([, did]) => did).map(([type]) => type);
}

/** Named one by one, since a record also holds recordings, transcripts and the credentials of its media. */
function describeCall(callId: string, record: CallRecord): WebhookData<'call.started'> {
  const { userId, direction, state, reason, localNumber, remoteNumber, caller, label, simulated } = record;
  const { startedAt, answeredAt, durationSec } = record;
  const parties = { userId, direction, localNumber, remoteNumber, remoteName: caller.name, label };
  return { callId, ...parties, state, reason, startedAt, answeredAt, durationSec, simulated };
}

/** Calls between colleagues are nobody else's business. */
export function followCalls(events: Events, calls: Calls): void {
  calls.changed.listen(async (tx, changes) => {
    for (const change of changes.filter(({ record }) => record.remoteUserId === null)) {
      const data = describeCall(change.callId, change.record);
      for (const type of callEvents(change)) await events.tellOrganisation(tx, change.orgId, type, data);
    }
  });
}

export function followTexts(events: Events, texts: Texts): void {
  texts.changed.listen(async (tx, { orgId, text }) => {
    const { id, userId, direction, fromNumber, toNumber, body, segments, status, failure } = text;
    if (status === 'queued') return;
    const { autoReply, simulated, createdAt } = text;
    const data = { id, userId, direction, fromNumber, toNumber, body, segments, status, failure };
    await events.tellOrganisation(tx, orgId, `text.${status}`, { ...data, autoReply, simulated, createdAt });
  });
}

export function followContacts(events: Events, contacts: Contacts): void {
  contacts.work.edited.listen((tx, { how, contact: { orgId, id, name, title, company, email, numbers } }) =>
    events.tellOrganisation(tx, orgId, `contact.${how}`, { id, name, title, company, email, numbers }),
  );
}

/** The pages, and the name of their file, are not sent. */
export function followFaxes(events: Events, faxes: Faxes): void {
  faxes.traffic.changed.listen(async (tx, { orgId, fax }) => {
    const { id, userId, direction, localNumber, remoteNumber, caller, pages, status, error, attempts } = fax;
    if (status === 'queued' || status === 'sending') return;
    const parties = { userId, direction, localNumber, remoteNumber, remoteName: caller.name };
    const data = { id, ...parties, pages, status, error, attempts, simulated: fax.simulated, createdAt: fax.createdAt };
    await events.tellOrganisation(tx, orgId, `fax.${status}`, data);
  });
}

/** What an incoming webhook posts is never sent out, so two webhooks cannot feed each other. Nor are cards. */
const isWrittenByPerson = ({ kind, appName }: Message): boolean => kind === 'text' && !appName;

export function followMessages(events: Events, accounts: Accounts, messaging: Messaging): void {
  messaging.signals.relayed.listen(async (tx, { added, revised }) => {
    const changes = [
      ...added.map((message): [WebhookEvent, Message] => ['message.created', message]),
      ...revised.flatMap(({ before, after }): [WebhookEvent, Message][] => {
        if (after.deletedAt) return before.deletedAt ? [] : [['message.deleted', after]];
        return before.body === after.body ? [] : [['message.edited', after]];
      }),
    ].filter(([, message]) => isWrittenByPerson(message));
    if (changes.length === 0) return;

    const names = await accounts.people.names(
      tx,
      changes.flatMap(([, { senderId, mentionIds = [] }]) => [senderId, ...mentionIds]),
    );
    const label = ({ kind, id }: Reference): string =>
      kind === 'room_link' ? '#room' : `@${id ? (names.get(id) ?? 'someone') : 'room'}`;
    await events.tellRooms(
      tx,
      changes.map(
        ([type, { id, conversationId, threadId, senderId, body, attachments = [], createdAt, deletedAt }]) => {
          const sender = { senderId, senderName: names.get(senderId) ?? null };
          const content = {
            body,
            text: plainText(body, label),
            fileNames: attachments.map(({ fileName }) => fileName),
          };
          const data = { id, conversationId, threadId, ...sender, ...content, createdAt };
          return { type, conversationId, data, messageId: deletedAt ? undefined : id };
        },
      ),
    );
    // A deleted message's text is neither kept nor sent late.
    const deletedIds = changes.filter(([type]) => type === 'message.deleted').map(([, { id }]) => id);
    if (deletedIds.length > 0) await deleteOfMessages(tx, deletedIds);
  });
}
