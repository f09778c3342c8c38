import { accountRoutes } from './accounts/routes';
import { conversationRoutes } from './messaging/conversationRoutes';
import { messageRoutes } from './messaging/messageRoutes';
import { personalRoutes } from './personal/routes';
import { presenceRoutes } from './presence/presence';

export const routes = {
  ...accountRoutes,
  ...conversationRoutes,
  ...messageRoutes,
  ...personalRoutes,
  ...presenceRoutes,
} as const;
