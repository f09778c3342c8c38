import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { tabOf, type HomeParams } from '@/config/screens';

type Destination = {
  [Name in keyof HomeParams]: HomeParams[Name] extends undefined
    ? [name: Name]
    : [name: Name, params: HomeParams[Name]];
}[keyof HomeParams];

/** Opens a signed-in screen from anywhere. One that is already open is returned to, never stacked twice. */
export function useGoTo(): (...destination: Destination) => void {
  const navigation = useNavigation();
  return useCallback(
    (...[name, params]) => {
      const tab = tabOf[name];
      const inner = tab === name ? params : { screen: name, params, initial: false, pop: true };
      navigation.dispatch(CommonActions.navigate('Home', { screen: tab, params: inner }, { pop: true }));
    },
    [navigation],
  );
}
