import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the browser's tab after what this screen shows, in place of the screen's standing title. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
}
