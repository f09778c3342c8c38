import { auditRoutes } from '../accounts/audit';
import { organisationRoutes } from '../accounts/organisation';
import { passkeyRoutes } from '../accounts/passkeys';
import { profileRoutes } from '../accounts/profile';
import { accountRoutes } from '../accounts/routes';
import { securityRoutes } from '../accounts/security';
import { ssoRoutes } from '../accounts/singleSignOn';
import { staffRoutes } from '../accounts/staff';
import { automationRoutes } from '../automation/routes';
import { awayRoutes } from '../away/routes';
import { callRoutes } from '../calls/routes';
import { contactFileRoutes } from '../contacts/importing';
import { contactRoutes } from '../contacts/routes';
import { customerRoutes } from '../customers/routes';
import { faxRoutes } from '../fax/routes';
import { hoursRoutes } from '../hours/routes';
import { integrationRoutes } from '../integrations/routes';
import { meetingRoutes } from '../meetings/meeting';
import { attachmentRoutes } from '../messaging/attachmentRoutes';
import { conversationRoutes } from '../messaging/conversationRoutes';
import { messageRoutes } from '../messaging/messageRoutes';
import { pushRoutes } from '../notifications/push';
import { personalRoutes } from '../personal/routes';
import { presenceRoutes } from '../presence/presence';
import { searchRoutes } from '../search/routes';
import { taskRoutes } from '../tasks/routes';
import { textRoutes } from '../texts/routes';

const tagged: [name: string, description: string, ...tables: object[]][] = [
  ['Accounts', 'Signing in, profiles and devices', accountRoutes, profileRoutes, securityRoutes, passkeyRoutes],
  ['Organisation', 'The plan, people, sign-on and audit log', organisationRoutes, staffRoutes, ssoRoutes, auditRoutes],
  ['Conversations', 'Rooms, direct chats and their members', conversationRoutes],
  ['Messages', 'History, threads, reactions, pins and search', messageRoutes, searchRoutes],
  ['Files', 'Uploads and downloads', attachmentRoutes],
  ['Personal', 'Drafts, scheduled and saved messages, activity and status', personalRoutes, presenceRoutes],
  ['Push', 'Notifications outside the app', pushRoutes],
  ['Working hours', 'Shifts, duty and the summary of an absence', hoursRoutes, awayRoutes],
  ['Calls', 'Calls, voicemail and recordings', callRoutes],
  ['Contacts', 'Work contacts, lookups and the spam list', contactRoutes, contactFileRoutes],
  ['Customers', 'Caller cards, call notes and the customers of a room', customerRoutes],
  ['Meetings', 'Scheduling and joining', meetingRoutes],
  ['Texts', 'SMS on the business number', textRoutes],
  ['Fax', 'Faxes on the business number', faxRoutes],
  ['Tasks', 'Tasks and their assignment', taskRoutes],
  ['Integrations', 'CRMs, webhooks and API tokens', integrationRoutes, automationRoutes],
  ['Server', 'The server itself'],
];

export const tags = tagged.map(([name, description]) => ({ name, description }));

export function tagsOf(routeName: string): string[] {
  return tagged.filter(([, , ...tables]) => tables.some((table) => routeName in table)).map(([name]) => name);
}
