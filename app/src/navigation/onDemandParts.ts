// What neither the Messages list nor a conversation needs. In a browser, these are one script that comes later.
// One, because Metro moves whatever two such scripts share back into the first load.
export { InvitationScreen } from '@/screens/account/InvitationScreen';
export { SetUpScreen } from '@/screens/account/SetUpScreen';
export { SignedInScreen } from '@/screens/account/SignedInScreen';
export { SignInScreen } from '@/screens/account/SignInScreen';
export { AdminScreen } from '@/screens/admin/AdminScreen';
export { SignInSettingsScreen } from '@/screens/admin/SignInSettingsScreen';
export { ImportPeopleScreen } from '@/screens/admin/ImportPeopleScreen';
export { InvitePeopleScreen } from '@/screens/admin/InvitePeopleScreen';
export { NumbersScreen } from '@/screens/admin/NumbersScreen';
export { PersonScreen } from '@/screens/admin/PersonScreen';
export { UsersScreen } from '@/screens/admin/UsersScreen';
export { AllowListScreen } from '@/screens/admin/AllowListScreen';
export { AuditLogScreen } from '@/screens/admin/AuditLogScreen';
export { PlanScreen } from '@/screens/admin/PlanScreen';
export { DirectoryScreen } from '@/screens/conversations/DirectoryScreen';
export { NewConversationScreen } from '@/screens/conversations/NewConversationScreen';
export { NewRoomScreen } from '@/screens/conversations/NewRoomScreen';
export { RoomSettingsScreen } from '@/screens/conversations/RoomSettingsScreen';
export { FilesScreen } from '@/screens/files/FilesScreen';
export { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
export { ScheduledScreen } from '@/screens/scheduled/ScheduledScreen';
export { DevicesScreen } from '@/screens/settings/DevicesScreen';
export { ProfileScreen } from '@/screens/settings/ProfileScreen';
export { SecurityScreen } from '@/screens/settings/SecurityScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { ForwardSheet } from '@/views/actions/ForwardSheet';
