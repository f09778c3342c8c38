import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { ListBeside } from '@/components/shell/ListBeside';
import type { MeetingsParams } from '@/config/screens';
import { framed } from './framed';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MeetingsParams>();

const MeetingListView = onDemand('MeetingListView', Page);
const MeetingListScreen = onDemand('MeetingListScreen');
const MeetingScreen = onDemand('MeetingScreen');
const NewMeetingScreen = onDemand('NewMeetingScreen');
const EditMeetingScreen = onDemand('EditMeetingScreen');

/** The screens of the Meetings tab, with the list beside them when wide. */
export function MeetingsStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={framed}
      layout={({ state, children }) => (
        <ListBeside list={<MeetingListView selectedId={state.routes.at(-1)?.params?.meetingId} />}>
          {children}
        </ListBeside>
      )}
    >
      <Stack.Screen name="MeetingList" component={MeetingListScreen} />
      <Stack.Screen name="Meeting" component={MeetingScreen} />
      <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
      <Stack.Screen name="EditMeeting" component={EditMeetingScreen} />
    </Stack.Navigator>
  );
}
