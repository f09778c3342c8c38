import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useGoTo } from './useGoTo';

/** Leaves the screen. After a link from outside, with nothing behind it, that leads to Messages. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goTo = useGoTo();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else goTo('ConversationList');
  }, [navigation, goTo]);
}
