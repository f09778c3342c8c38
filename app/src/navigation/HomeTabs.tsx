import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { useEmojiPreload } from '@/hooks/session/useEmojiPreload';
import { useKeptLists } from '@/hooks/activity/useKeptLists';
import { useThemeSync } from '@/hooks/settings/useThemeSync';
import { useLayout } from '@/hooks/shell/useLayout';
import { MessageDialogHost } from '@/views/actions/MessageDialogHost';
import { ViewerHost } from '@/views/files/ViewerHost';
import { AlertHost } from '@/views/notifications/AlertHost';
import { ProfileHost } from '@/views/people/ProfileHost';
import { ShortcutHost } from '@/views/shortcuts/ShortcutHost';
import { AccountStack } from './AccountStack';
import type { TabParams } from './addresses';
import { CallFrame } from './CallFrame';
import { CallsStack } from './CallsStack';
import { mainRegion } from './mainRegion';
import { MeetingsStack } from './MeetingsStack';
import { MessagesStack } from './MessagesStack';
import { NewTaskHost } from './NewTaskHost';
import { onDemand } from './onDemand';
import { fetchParts } from './partsStore';
import { TabBar } from './TabBar';
import { TasksStack } from './TasksStack';
import { TextsStack } from './TextsStack';
import { WaitingForward } from './WaitingForward';

const Tabs = createBottomTabNavigator<TabParams>();

const ForwardSheet = onDemand('ForwardSheet', WaitingForward);

/** The five tabs, and Settings as a sixth that my avatar opens. */
export function HomeTabs(): ReactElement {
  const { wide } = useLayout();
  useThemeSync();
  useEmojiPreload();
  useKeptLists();
  // Ahead of need, since the connection may go before the service worker is ready.
  useEffect(() => fetchParts(), []);
  return (
    <AlertHost>
      <CallFrame>
        <Tabs.Navigator
          backBehavior="fullHistory"
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={mainRegion}
          screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        >
          <Tabs.Screen name="Messages" component={MessagesStack} />
          <Tabs.Screen name="Calls" component={CallsStack} />
          <Tabs.Screen name="Meetings" component={MeetingsStack} />
          <Tabs.Screen name="Texts" component={TextsStack} />
          <Tabs.Screen name="Tasks" component={TasksStack} />
          <Tabs.Screen name="Account" component={AccountStack} options={{ popToTopOnBlur: true }} />
        </Tabs.Navigator>
      </CallFrame>
      <MessageDialogHost Forward={ForwardSheet} />
      <ProfileHost />
      <NewTaskHost />
      <ViewerHost />
      <ShortcutHost />
    </AlertHost>
  );
}
