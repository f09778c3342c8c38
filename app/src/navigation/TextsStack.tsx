import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { ListBeside } from '@/components/shell/ListBeside';
import type { TextsParams } from '@/config/screens';
import { framed } from './framed';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<TextsParams>();

const SendFaxScreen = onDemand('SendFaxScreen');
const FaxScreen = onDemand('FaxScreen');
const TextsAndFaxView = onDemand('TextsAndFaxView', Page);
const TextsAndFaxScreen = onDemand('TextsAndFaxScreen');
const NewTextScreen = onDemand('NewTextScreen');
const TextThreadScreen = onDemand('TextThreadScreen');

/** The screens of the Texts/Fax tab, with its lists beside them when wide. */
export function TextsStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={framed}
      layout={({ state, children }) => (
        <ListBeside list={<TextsAndFaxView open={state.routes.at(-1)} />}>{children}</ListBeside>
      )}
    >
      <Stack.Screen name="TextsAndFax" component={TextsAndFaxScreen} />
      <Stack.Screen name="NewText" component={NewTextScreen} />
      <Stack.Screen name="TextThread" component={TextThreadScreen} />
      <Stack.Screen name="SendFax" component={SendFaxScreen} />
      <Stack.Screen name="Fax" component={FaxScreen} />
    </Stack.Navigator>
  );
}
