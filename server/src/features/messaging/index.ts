import type { Api } from '../../platform/http/api';
import type { Sockets } from '../../platform/realtime/sockets';
import { serveAttachments } from './attachments/routes';
import { serveConversations } from './conversations/routes';
import { serveMessages } from './messages/routes';
import type { Messaging } from './messaging';
import { serveReading } from './unread/routes';

export {
  checkMembers,
  conversationChannel,
  membersAmong,
  readableAmong,
  requireMember,
  requireReadable,
  requireUnarchived,
  requireOwner,
} from './access';
export { toMessage } from './messages/rows';
export { createMessaging, type Messaging } from './messaging';
export type { ReadStep, Revision } from './signals';

export function serveMessaging(messaging: Messaging, api: Api, sockets: Sockets): void {
  for (const serve of [serveConversations, serveMessages, serveReading, serveAttachments])
    serve(messaging, api, sockets);
}
