export * from './accounts/audit';
export * from './accounts/countries';
export * from './accounts/models';
export * from './accounts/organisation';
export * from './accounts/passkeys';
export * from './accounts/plans';
export * from './accounts/routes';
export * from './accounts/security';
export * from './accounts/singleSignOn';
export * from './automation/models';
export * from './away/models';
export * from './calls/models';
export * from './calls/routes';
export * from './contacts/callerId';
export * from './contacts/importing';
export * from './contacts/models';
export * from './contacts/routes';
export * from './accounts/staff';
export * from './customers/models';
export * from './errors';
export * from './events';
export * from './fax/models';
export * from './fields';
export * from './integrations/connections';
export * from './hours/models';
export * from './hours/routes';
export * from './hours/schedule';
export * from './integrations/models';
export * from './integrations/routes';
export * from './limits';
export * from './media/recording';
export * from './media/links';
export * from './meetings/meeting';
export * from './meetings/room';
export * from './messaging/attachment';
export * from './messaging/card';
export * from './messaging/conversation';
export * from './messaging/conversationRoutes';
export * from './messaging/markup';
export * from './messaging/message';
export * from './messaging/messageRoutes';
export * from './notifications/attention';
export * from './notifications/notice';
export * from './notifications/push';
export * from './numbers/party';
export * from './personal/models';
export * from './presence/presence';
export * from './route';
export * from './routes';
export * from './search/matching';
export * from './search/phrases';
export * from './search/query';
export * from './search/tokens';
export * from './texts/models';
export * from './texts/routes';
export * from './texts/segments';
export * from './tasks/models';

// Types alone, so that the app bundles none of their schemas.
export type { WebhookData } from './automation/payloads';
export type { ChatLine, Mark, Participant, Room, RoomChange, RoomEvents, SeatStatus } from './meetings/roomEvents';
export type { Addressing, AttentionEvent, Notice } from './notifications/noticeSchema';
export type {
  EventAnswer,
  MentionEdit,
  MessageAck,
  NewMessage,
  PersonalList,
  ServerEvent,
  ServerEvents,
} from './serverEvents';
