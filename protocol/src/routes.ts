import { auditRoutes } from './accounts/audit';
import { organisationRoutes } from './accounts/organisation';
import { passkeyRoutes } from './accounts/passkeys';
import { profileRoutes } from './accounts/profile';
import { accountRoutes } from './accounts/routes';
import { securityRoutes } from './accounts/security';
import { ssoRoutes } from './accounts/singleSignOn';
import { automationRoutes } from './automation/routes';
import { awayRoutes } from './away/routes';
import { callRoutes } from './calls/routes';
import { contactFileRoutes } from './contacts/importing';
import { contactRoutes } from './contacts/routes';
import { staffRoutes } from './accounts/staff';
import { faxRoutes } from './fax/routes';
import { hoursRoutes } from './hours/routes';
import { integrationRoutes } from './integrations/routes';
import { customerRoutes } from './customers/routes';
import { meetingRoutes } from './meetings/meeting';
import { attachmentRoutes } from './messaging/attachmentRoutes';
import { conversationRoutes } from './messaging/conversationRoutes';
import { messageRoutes } from './messaging/messageRoutes';
import { pushRoutes } from './notifications/push';
import { personalRoutes } from './personal/routes';
import { presenceRoutes } from './presence/presence';
import { searchRoutes } from './search/routes';
import { textRoutes } from './texts/routes';
import { taskRoutes } from './tasks/routes';

export const routes = {
  ...accountRoutes,
  ...profileRoutes,
  ...securityRoutes,
  ...staffRoutes,
  ...conversationRoutes,
  ...messageRoutes,
  ...attachmentRoutes,
  ...organisationRoutes,
  ...auditRoutes,
  ...ssoRoutes,
  ...automationRoutes,
  ...passkeyRoutes,
  ...searchRoutes,
  ...integrationRoutes,
  ...pushRoutes,
  ...personalRoutes,
  ...presenceRoutes,
  ...hoursRoutes,
  ...awayRoutes,
  ...customerRoutes,
  ...taskRoutes,
  ...callRoutes,
  ...faxRoutes,
  ...textRoutes,
  ...contactRoutes,
  ...contactFileRoutes,
  ...meetingRoutes,
} as const;
