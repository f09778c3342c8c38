import { type CallRecord, limits, type Notice, Refusal } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { second } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { CallChange, Calls } from '../calls';
import type { NoticeKind, Notices } from './notices';

type Stage = 'ring' | 'end' | 'voicemail';
type Words = Omit<Notice, 'id' | 'tag' | 'callId' | 'path' | 'body'>;

interface Subject {
  callId: string;
  stage: Stage;
}

const labels = { none: null, unknown: 'Unknown', spam: 'Possible spam' };

const isRinging = ({ direction, state }: CallRecord): boolean => direction === 'inbound' && state === 'ringing';
const hasNewVoicemail = ({ voicemail }: CallRecord): boolean => voicemail !== null && !voicemail.heard;

function stageOf({ record, before }: CallChange): Stage | undefined {
  if (!before) return isRinging(record) ? 'ring' : undefined;
  if (before.state === 'ringing' && record.direction === 'inbound' && !isRinging(record)) return 'end';
  return before.voicemail !== 'new' && hasNewVoicemail(record) ? 'voicemail' : undefined;
}

function ringTitle({ through, via }: CallRecord): string {
  if (through === 'urgent') return 'Urgent work call';
  return via?.how === 'cover' ? 'Work call that you cover' : 'Incoming work call';
}

function describeCaller({ remoteKind, remoteNumber, caller, simulated }: CallRecord): string {
  const who =
    remoteKind === 'withheld'
      ? ['Number withheld']
      : [caller.name ?? (remoteNumber && formatNumber(remoteNumber)), labels[caller.label]];
  return [...who, simulated && 'Simulated line'].filter(Boolean).join(' · ');
}

/** A call's one notification, which is a ring and then goes, or becomes a missed call and then a voicemail. */
export class CallAlerts {
  private readonly kind: NoticeKind<Subject>;

  constructor(
    private readonly platform: Platform,
    private readonly calls: Calls,
    notices: Notices,
  ) {
    this.kind = notices.define<Subject>('call', {
      compose: (userId, subject) => this.compose(userId, subject),
      afterPush: (userId, subject) => this.repeatNewer(userId, subject),
    });
    calls.changed.listen(async (tx, changes) => {
      for (const change of changes) {
        const stage = stageOf(change);
        if (stage) await this.kind.send(tx, change.record.userId, { callId: change.record.id, stage });
      }
    });
  }

  private async compose(userId: string, { callId, stage }: Subject): Promise<Notice | undefined> {
    const record = await this.find(userId, callId);
    const words = record && this.word(record, stage);
    if (!record || !words) return undefined;
    const path = stage === 'ring' ? '/app/calls' : `/app/calls/${callId}`;
    return { id: `${callId}/${stage}`, tag: `call-${callId}`, callId, path, body: describeCaller(record), ...words };
  }

  private word(record: CallRecord, stage: Stage): Words | undefined {
    const through = record.through !== null;
    if (stage === 'ring') {
      const rungMs = this.platform.clock.now().getTime() - Date.parse(record.startedAt);
      const ringSeconds = Math.floor(limits.ringSeconds - rungMs / second);
      const isDue = isRinging(record) && ringSeconds > 0;
      return isDue ? { event: { type: 'call', through }, title: ringTitle(record), ringSeconds } : undefined;
    }
    const parting = record.answeredAt ? 'Work call answered' : 'Work call ended';
    if (hasNewVoicemail(record)) {
      // A call that never rang has left nothing on a device to take down.
      const words = { title: 'New work voicemail', parting: record.reason === 'off_duty' ? undefined : parting };
      return stage === 'voicemail' ? { event: { type: 'voicemail', through }, ...words } : undefined;
    }
    if (stage === 'voicemail') return undefined;
    if (record.seen) return { event: { type: 'callOver' }, title: parting, parting };
    return { event: { type: 'missedCall', through }, title: 'Missed call', parting };
  }

  /** Newer word of a call can overtake a push at a slow gateway, and must not be left under it. */
  private async repeatNewer(userId: string, { callId, stage }: Subject): Promise<void> {
    const record = await this.find(userId, callId);
    if (!record || isRinging(record)) return;
    const newest = hasNewVoicemail(record) ? 'voicemail' : 'end';
    if (stage === newest || stage === 'voicemail') return;
    await this.platform.database.write((tx) => this.kind.send(tx, userId, { callId, stage: newest }));
  }

  /** A deleted person's records go with them. */
  private find(userId: string, callId: string): Promise<CallRecord | undefined> {
    return this.calls.history.get(userId, callId).catch((error: unknown) => {
      if (error instanceof Refusal) return undefined;
      throw error;
    });
  }
}
