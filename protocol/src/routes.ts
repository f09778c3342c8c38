import { accountRoutes } from './accounts/routes';
import { conversationRoutes } from './messaging/conversationRoutes';
import { messageRoutes } from './messaging/messageRoutes';

export const routes = { ...accountRoutes, ...conversationRoutes, ...messageRoutes } as const;
