import { createNavigatorFactory } from '@react-navigation/native';
import type { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { MessagesParams } from '@/config/screens';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { ConversationListScreen } from '@/screens/conversations/ConversationListScreen';
import { framed } from './framed';
import { MessagesNavigator } from './MessagesNavigator';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createNavigatorFactory(MessagesNavigator)() as ReturnType<typeof createStackNavigator<MessagesParams>>;

const DirectoryScreen = onDemand('DirectoryScreen');
const NewConversationScreen = onDemand('NewConversationScreen');
const NewRoomScreen = onDemand('NewRoomScreen');
const RoomSettingsScreen = onDemand('RoomSettingsScreen');
const NewMeetingScreen = onDemand('NewMeetingScreen');
const FilesScreen = onDemand('FilesScreen');
const AwayScreen = onDemand('AwayScreen');
const ScheduledScreen = onDemand('ScheduledScreen');

/** The screens of the Messages tab. */
export function MessagesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={framed}>
      <Stack.Screen name="ConversationList" component={ConversationListScreen} />
      <Stack.Screen name="NewConversation" component={NewConversationScreen} />
      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="NewRoom" component={NewRoomScreen} />
      <Stack.Screen name="Scheduled" component={ScheduledScreen} />
      <Stack.Screen name="Away" component={AwayScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="RoomSettings" component={RoomSettingsScreen} />
      <Stack.Screen name="ConversationMeeting" component={NewMeetingScreen} />
      <Stack.Screen name="Files" component={FilesScreen} />
    </Stack.Navigator>
  );
}
