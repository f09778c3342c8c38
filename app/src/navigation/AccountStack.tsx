import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { AccountParams } from '@/config/screens';
import { framed } from './framed';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AccountParams>();

const AdminScreen = onDemand('AdminScreen');
const PlanScreen = onDemand('PlanScreen');
const AllowListScreen = onDemand('AllowListScreen');
const AuditLogScreen = onDemand('AuditLogScreen');
const SpamListScreen = onDemand('SpamListScreen');
const NotificationsScreen = onDemand('NotificationsScreen');
const WorkingHoursScreen = onDemand('WorkingHoursScreen');
const UsualHoursScreen = onDemand('UsualHoursScreen');
const ImportPeopleScreen = onDemand('ImportPeopleScreen');
const InvitePeopleScreen = onDemand('InvitePeopleScreen');
const NumbersScreen = onDemand('NumbersScreen');
const PersonScreen = onDemand('PersonScreen');
const UsersScreen = onDemand('UsersScreen');
const ProfileScreen = onDemand('ProfileScreen');
const SecurityScreen = onDemand('SecurityScreen');
const WebhooksScreen = onDemand('WebhooksScreen');
const ApiTokensScreen = onDemand('ApiTokensScreen');
const PrivacyScreen = onDemand('PrivacyScreen');
const DevicesScreen = onDemand('DevicesScreen');
const ConnectCrmScreen = onDemand('ConnectCrmScreen');
const CrmScreen = onDemand('CrmScreen');
const IntegrationsScreen = onDemand('IntegrationsScreen');
const SignInSettingsScreen = onDemand('SignInSettingsScreen');
const SettingsScreen = onDemand('SettingsScreen');

/** Settings and the screens under it. */
export function AccountStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={framed}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="Webhooks" component={WebhooksScreen} />
      <Stack.Screen name="ApiTokens" component={ApiTokensScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ConnectCrm" component={ConnectCrmScreen} />
      <Stack.Screen name="Crm" component={CrmScreen} />
      <Stack.Screen name="Integrations" component={IntegrationsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
      <Stack.Screen name="UsualHours" component={UsualHoursScreen} />
      <Stack.Screen name="ImportPeople" component={ImportPeopleScreen} />
      <Stack.Screen name="InvitePeople" component={InvitePeopleScreen} />
      <Stack.Screen name="Numbers" component={NumbersScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="Users" component={UsersScreen} />
      <Stack.Screen name="Admin" component={AdminScreen} />
      <Stack.Screen name="SignInSettings" component={SignInSettingsScreen} />
      <Stack.Screen name="AdminPlan" component={PlanScreen} />
      <Stack.Screen name="AllowList" component={AllowListScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="SpamList" component={SpamListScreen} />
    </Stack.Navigator>
  );
}
