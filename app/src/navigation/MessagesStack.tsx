import { createNavigatorFactory } from '@react-navigation/native';
import type { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { MessagesParams } from '@/config/screens';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { ConversationListScreen } from '@/screens/conversations/ConversationListScreen';
import { DirectoryScreen } from '@/screens/conversations/DirectoryScreen';
import { NewConversationScreen } from '@/screens/conversations/NewConversationScreen';
import { NewRoomScreen } from '@/screens/conversations/NewRoomScreen';
import { RoomSettingsScreen } from '@/screens/conversations/RoomSettingsScreen';
import { FilesScreen } from '@/screens/files/FilesScreen';
import { ScheduledScreen } from '@/screens/scheduled/ScheduledScreen';
import { MessagesNavigator } from './MessagesNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNavigatorFactory(MessagesNavigator)() as ReturnType<typeof createStackNavigator<MessagesParams>>;

/** The screens of the Messages tab. */
export function MessagesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="ConversationList" component={ConversationListScreen} />
      <Stack.Screen name="NewConversation" component={NewConversationScreen} />
      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="NewRoom" component={NewRoomScreen} />
      <Stack.Screen name="Scheduled" component={ScheduledScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="RoomSettings" component={RoomSettingsScreen} />
      <Stack.Screen name="Files" component={FilesScreen} />
    </Stack.Navigator>
  );
}
