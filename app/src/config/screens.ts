import type { RouteProp } from '@react-navigation/native';

/** Every screen's parameters. They live here, below the navigators, so that any layer can name a screen. */

export type MessagesParams = {
  ConversationList: undefined;
  NewConversation: undefined;
  NewRoom: undefined;
  Directory: undefined;
  Scheduled: undefined;
  Away: undefined;
  Conversation: { conversationId: string; thread?: string; message?: string };
  RoomSettings: { conversationId: string };
  Files: { conversationId: string };
  ConversationMeeting: { conversationId: string };
};

export type CallsParams = {
  CallList: undefined;
  /** `tel` is a whole `tel:` link, as a browser hands it over. */
  Dialpad: { number?: string; tel?: string } | undefined;
  CallDetail: { callId: string };
  Contacts: undefined;
  ImportContacts: undefined;
  Contact: { contactId: string };
  NewContact: { number?: string } | undefined;
  EditContact: { contactId: string; number?: string };
  SaveNumber: { number: string };
};

export type TextsParams = {
  TextsAndFax: undefined;
  SendFax: undefined;
  Fax: { faxId: string };
  NewText: undefined;
  /** A number, a sender's name, or `withheld`. */
  TextThread: { with: string };
};

export type MeetingsParams = {
  MeetingList: undefined;
  NewMeeting: undefined;
  Meeting: { meetingId: string };
  EditMeeting: { meetingId: string };
};

export type TasksParams = {
  TaskList: undefined;
  TaskDetail: { taskId: string };
};

export type AccountParams = {
  Settings: undefined;
  Profile: undefined;
  Security: undefined;
  Devices: undefined;
  Webhooks: undefined;
  ApiTokens: undefined;
  Privacy: undefined;
  Integrations: undefined;
  ConnectCrm: { provider: string; integrationId?: string };
  Crm: { integrationId: string };
  Notifications: undefined;
  WorkingHours: undefined;
  UsualHours: undefined;
  Users: undefined;
  InvitePeople: undefined;
  ImportPeople: undefined;
  Person: { userId: string };
  Numbers: undefined;
  Admin: undefined;
  SignInSettings: undefined;
  AdminPlan: undefined;
  AllowList: undefined;
  AuditLog: undefined;
  SpamList: undefined;
};

/** The screens of a signed-in person. */
export type HomeParams = MessagesParams & CallsParams & MeetingsParams & TextsParams & TasksParams & AccountParams;

/** The screens outside the tabs. */
export type EntryParams = {
  SignIn: { server?: string } | undefined;
  SignedIn: { code?: string; state?: string } | undefined;
  SetUp: { token: string };
  Invitation: { token: string; server?: string };
  Join: { code: string };
  NotFound: undefined;
};

export type ScreenParams = HomeParams & EntryParams;

/** The props of a screen's component. */
export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

export type TabName = 'Messages' | 'Calls' | 'Meetings' | 'Texts' | 'Tasks' | 'Account';

/** The tab that holds each screen. */
export const tabOf: Record<keyof HomeParams, TabName> = {
  ConversationList: 'Messages',
  NewConversation: 'Messages',
  NewRoom: 'Messages',
  Directory: 'Messages',
  Scheduled: 'Messages',
  Away: 'Messages',
  Conversation: 'Messages',
  RoomSettings: 'Messages',
  Files: 'Messages',
  ConversationMeeting: 'Messages',
  CallList: 'Calls',
  Dialpad: 'Calls',
  CallDetail: 'Calls',
  Contacts: 'Calls',
  ImportContacts: 'Calls',
  Contact: 'Calls',
  NewContact: 'Calls',
  EditContact: 'Calls',
  SaveNumber: 'Calls',
  MeetingList: 'Meetings',
  NewMeeting: 'Meetings',
  Meeting: 'Meetings',
  EditMeeting: 'Meetings',
  TextsAndFax: 'Texts',
  SendFax: 'Texts',
  Fax: 'Texts',
  NewText: 'Texts',
  TextThread: 'Texts',
  TaskList: 'Tasks',
  TaskDetail: 'Tasks',
  Settings: 'Account',
  Profile: 'Account',
  Security: 'Account',
  Devices: 'Account',
  Webhooks: 'Account',
  ApiTokens: 'Account',
  Privacy: 'Account',
  Integrations: 'Account',
  ConnectCrm: 'Account',
  Crm: 'Account',
  Notifications: 'Account',
  WorkingHours: 'Account',
  UsualHours: 'Account',
  Users: 'Account',
  InvitePeople: 'Account',
  ImportPeople: 'Account',
  Person: 'Account',
  Numbers: 'Account',
  Admin: 'Account',
  SignInSettings: 'Account',
  AdminPlan: 'Account',
  AllowList: 'Account',
  AuditLog: 'Account',
  SpamList: 'Account',
};

/** The tabs in the bar, in order. */
export const tabIcons = {
  Messages: 'chatbubbles-outline',
  Calls: 'call-outline',
  Meetings: 'videocam-outline',
  Texts: 'document-text-outline',
  Tasks: 'checkbox-outline',
} as const;
export type BarTab = keyof typeof tabIcons;

/** The screen that each tab starts on. */
export const firstScreenOf = {
  Messages: 'ConversationList',
  Calls: 'CallList',
  Meetings: 'MeetingList',
  Texts: 'TextsAndFax',
  Tasks: 'TaskList',
} as const satisfies Record<BarTab, keyof HomeParams>;

export const isFirstScreen = (name: string): boolean => Object.values<string>(firstScreenOf).includes(name);
