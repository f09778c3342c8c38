import { limits, type List, type Message, type RouteAnswer, routes } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import { minute } from '../../../platform/clock';
import type { Bytes } from '../../../platform/http/sendBytes';
import type { Platform } from '../../../platform/platform';
import { notFound } from '../../../platform/refusals';
import { seal, unseal } from '../../../platform/secrets';
import type { Accounts } from '../../accounts';
import { checkMembers, requireMember } from '../access';
import { findMessages } from '../messages/store';
import type { AttachmentRow } from '../tables';
import { thumbnailKey } from './holds';
import type { KeptFiles } from './keptFiles';
import { findAttachment, findHolders, findHoldingMessages, nowhere } from './store';

const linkLifeMs = 15 * minute;

/** Gives files out, to those who can read a message or a record that holds them. */
export class Downloads {
  private readonly key: Uint8Array;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly keptFiles: KeptFiles,
  ) {
    this.key = platform.identity.keyFor('file links');
  }

  async open(userId: string, id: string, thumbnail = false): Promise<Bytes> {
    const { files } = this.platform;
    const { fileName, mime, sizeBytes, width } = await this.requireReadable(userId, id);
    if (!thumbnail) return { fileName, mime, sizeBytes, read: (range) => files.read(id, range) };
    if (!width) throw notFound('thumbnail');
    return { fileName: 'thumbnail.webp', mime: 'image/webp', read: () => files.read(thumbnailKey(id)) };
  }

  /** The ticket names one file for one device. It opens nothing else, and nothing once that device is signed out. */
  async link({ userId, deviceId }: Caller, id: string): Promise<RouteAnswer<typeof routes.linkAttachment>> {
    const { width, mime } = await this.requireReadable(userId, id);
    const ticket = seal(this.key, [id, userId, deviceId, this.platform.clock.now().getTime() + linkLifeMs].join('.'));
    const path = `${routes.openLink.path}?ticket=${ticket}`;
    return {
      path,
      downloadPath: `${path}&as=download`,
      thumbnailPath: width ? `${path}&as=thumbnail` : undefined,
      viewPath: mime === 'application/pdf' ? `${path}&as=view` : undefined,
      expiresInMs: linkLifeMs,
    };
  }

  async openLink(ticket: string, thumbnail: boolean): Promise<Bytes> {
    const [id = '', userId = '', deviceId = '', expiresAt = 0] = unseal(this.key, ticket)?.split('.') ?? [];
    const stands =
      Number(expiresAt) > this.platform.clock.now().getTime() && (await this.accounts.sessions.isLive(deviceId));
    if (!stands) throw notFound('file');
    return this.open(userId, id, thumbnail);
  }

  list(userId: string, conversationId: string, beforeSeq?: number): Promise<List<Message>> {
    return this.platform.database.snapshot(async (db) => {
      await requireMember(db, conversationId, userId);
      const ids = await findHoldingMessages(db, conversationId, beforeSeq, limits.pageSize + 1);
      const items = await findMessages(db, ids.slice(0, limits.pageSize));
      return { items: items.sort((a, b) => b.seq - a.seq), more: ids.length > limits.pageSize };
    });
  }

  /** Until a message holds it, a file is its owner's alone. One that is kept for them stays theirs after that too. */
  private requireReadable(userId: string, id: string): Promise<AttachmentRow> {
    return this.platform.database.snapshot(async (db) => {
      const attachment = await findAttachment(db, id);
      const holders = await findHolders(db, id);
      const isMember = await checkMembers(
        db,
        holders.map((conversationId) => [conversationId, userId]),
      );
      const isKeptForOwner = holders.length === 0 || holders.includes(nowhere);
      const allowed =
        (isKeptForOwner && attachment?.ownerId === userId) ||
        holders.some((holder) => isMember(holder, userId)) ||
        (await this.keptFiles.isSharedWith(db, id, userId));
      if (!attachment || !allowed) throw notFound('file');
      return attachment;
    });
  }
}
