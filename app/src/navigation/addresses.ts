import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type {
  AccountParams,
  CallsParams,
  EntryParams,
  MeetingsParams,
  MessagesParams,
  TasksParams,
  TextsParams,
} from '@/config/screens';

export type TabParams = {
  Messages: NavigatorScreenParams<MessagesParams>;
  Calls: NavigatorScreenParams<CallsParams>;
  Meetings: NavigatorScreenParams<MeetingsParams>;
  Texts: NavigatorScreenParams<TextsParams>;
  Tasks: NavigatorScreenParams<TasksParams>;
  Account: NavigatorScreenParams<AccountParams>;
};
export type RootParams = EntryParams & { Home: NavigatorScreenParams<TabParams> };

/** The address of every screen. */
export const addresses: LinkingOptions<RootParams>['config'] = {
  path: 'app',
  screens: {
    Home: {
      screens: {
        Messages: {
          initialRouteName: 'ConversationList',
          screens: {
            ConversationList: 'messages',
            NewConversation: 'messages/new',
            Directory: 'messages/directory',
            NewRoom: 'messages/new-room',
            Scheduled: 'messages/scheduled',
            Away: 'messages/away',
            Conversation: 'messages/:conversationId',
            RoomSettings: 'messages/:conversationId/settings',
            Files: 'messages/:conversationId/files',
            ConversationMeeting: 'messages/:conversationId/new-meeting',
          },
        },
        Calls: {
          initialRouteName: 'CallList',
          screens: {
            CallList: 'calls',
            Dialpad: 'calls/dial',
            CallDetail: 'calls/:callId',
            Contacts: 'contacts',
            NewContact: 'contacts/new',
            ImportContacts: 'contacts/import',
            SaveNumber: 'contacts/save/:number',
            Contact: 'contacts/:contactId',
            EditContact: 'contacts/:contactId/edit',
          },
        },
        Meetings: {
          initialRouteName: 'MeetingList',
          screens: {
            MeetingList: 'meetings',
            NewMeeting: 'meetings/new',
            Meeting: 'meetings/:meetingId',
            EditMeeting: 'meetings/:meetingId/edit',
          },
        },
        Texts: {
          initialRouteName: 'TextsAndFax',
          screens: {
            TextsAndFax: 'texts',
            SendFax: 'texts/fax/new',
            Fax: 'texts/fax/:faxId',
            NewText: 'texts/new',
            TextThread: 'texts/thread',
          },
        },
        Tasks: { initialRouteName: 'TaskList', screens: { TaskList: 'tasks', TaskDetail: 'tasks/:taskId' } },
        Account: {
          initialRouteName: 'Settings',
          screens: {
            Settings: 'settings',
            Profile: 'settings/profile',
            Security: 'settings/security',
            Devices: 'settings/devices',
            Webhooks: 'settings/webhooks',
            ApiTokens: 'settings/api-tokens',
            Privacy: 'settings/privacy',
            Integrations: 'settings/integrations',
            ConnectCrm: 'settings/integrations/connect/:provider',
            Crm: 'settings/integrations/crm/:integrationId',
            Notifications: 'settings/notifications',
            WorkingHours: 'settings/hours',
            UsualHours: 'admin/hours',
            Users: 'admin/users',
            InvitePeople: 'admin/users/invite',
            ImportPeople: 'admin/users/import',
            Person: 'admin/users/:userId',
            Numbers: 'admin/numbers',
            Admin: 'admin',
            SignInSettings: 'admin/sign-in',
            AdminPlan: 'admin/plan',
            AllowList: 'admin/integrations',
            AuditLog: 'admin/audit',
            SpamList: 'admin/spam',
          },
        },
      },
    },
    SignIn: 'sign-in',
    SignedIn: 'signed-in',
    SetUp: 'setup/:token',
    Invitation: 'invite/:token',
    Join: 'join/:code',
    NotFound: '*',
  },
};
