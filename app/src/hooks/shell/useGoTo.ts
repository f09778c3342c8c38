import { CommonActions, NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { tabOf, type HomeParams } from '@/config/screens';

type Destination = {
  [Name in keyof HomeParams]: undefined extends HomeParams[Name]
    ? [name: Name, params?: HomeParams[Name]]
    : [name: Name, params: HomeParams[Name]];
}[keyof HomeParams];

/** Opens a signed-in screen from anywhere. One that is already open is returned to, never stacked twice. */
export function useGoTo(): (...destination: Destination) => void {
  const navigation = useNavigation();
  const root = use(NavigationContainerRefContext);
  return useCallback(
    (...[name, params]) => {
      const tab = tabOf[name];
      const tabs = root?.getRootState()?.routes.at(-1)?.state;
      const openTab = tabs?.routes[tabs.index ?? 0];
      const target = openTab?.name === tab ? openTab.state?.key : undefined;
      // Sent straight to the open stack, because nested parameters close a form without asking it.
      if (target) return navigation.dispatch({ ...CommonActions.navigate(name, params, { pop: true }), target });
      const inner = { screen: name, params, initial: false, pop: true };
      navigation.dispatch(CommonActions.navigate('Home', { screen: tab, params: inner }, { pop: true }));
    },
    [navigation, root],
  );
}
