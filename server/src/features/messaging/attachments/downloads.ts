import { type List, type Message, type RouteAnswer, routes } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import { minute } from '../../../platform/clock';
import { readPage } from '../../../platform/database/paging';
import type { Bytes } from '../../../platform/http/sendBytes';
import type { Platform } from '../../../platform/platform';
import { notFound } from '../../../platform/refusals';
import { type Accounts, DownloadTickets } from '../../accounts';
import { checkMembers, requireMember } from '../access';
import { findMessages } from '../messages/store';
import type { AttachmentRow } from '../tables';
import { thumbnailKey } from './holds';
import type { KeptFiles } from './keptFiles';
import { findAttachment, findHolders, findHoldingMessages, nowhere } from './store';

const linkLifeMs = 15 * minute;

/** Gives files out, to those who can read a message or a record that holds them. */
export class Downloads {
  private readonly tickets: DownloadTickets;

  constructor(
    private readonly platform: Platform,
    { sessions }: Accounts,
    private readonly keptFiles: KeptFiles,
  ) {
    this.tickets = new DownloadTickets(platform, sessions, { purpose: 'file links', lifeMs: linkLifeMs });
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
    const ticket = this.tickets.issue(deviceId, [id, userId]);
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
    const [id = '', userId = ''] = await this.tickets.subjectOf(ticket);
    return this.open(userId, id, thumbnail);
  }

  list(userId: string, conversationId: string, beforeSeq?: number): Promise<List<Message>> {
    return this.platform.database.snapshot(async (db) => {
      await requireMember(db, conversationId, userId);
      return readPage(
        (limit) => findHoldingMessages(db, conversationId, beforeSeq, limit),
        async (ids) => (await findMessages(db, ids)).sort((a, b) => b.seq - a.seq),
      );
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
