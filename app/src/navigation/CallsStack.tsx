import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { ListBeside } from '@/components/shell/ListBeside';
import type { CallsParams } from '@/config/screens';
import { framed } from './framed';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<CallsParams>();

const CallListView = onDemand('CallListView', Page);
const CallListScreen = onDemand('CallListScreen');
const DialpadScreen = onDemand('DialpadScreen');
const CallDetailScreen = onDemand('CallDetailScreen');
const ContactsScreen = onDemand('ContactsScreen');
const ContactScreen = onDemand('ContactScreen');
const NewContactScreen = onDemand('NewContactScreen');
const EditContactScreen = onDemand('EditContactScreen');
const ImportContactsScreen = onDemand('ImportContactsScreen');
const SaveNumberScreen = onDemand('SaveNumberScreen');

/** The screens of the Calls tab, with the history beside them when wide. */
export function CallsStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={framed}
      layout={({ state, children }) => {
        const open = state.routes.at(-1)?.params;
        const selectedId = open && 'callId' in open ? open.callId : undefined;
        return <ListBeside list={<CallListView selectedId={selectedId} />}>{children}</ListBeside>;
      }}
    >
      <Stack.Screen name="CallList" component={CallListScreen} />
      <Stack.Screen name="Dialpad" component={DialpadScreen} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="NewContact" component={NewContactScreen} />
      <Stack.Screen name="EditContact" component={EditContactScreen} />
      <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
      <Stack.Screen name="SaveNumber" component={SaveNumberScreen} />
    </Stack.Navigator>
  );
}
