import { useIsFocused } from '@react-navigation/native';
import { useInFront } from '../session/useInFront';

/** True while this is the open screen of a focused app. */
export function useLooking(): boolean {
  const inFront = useInFront();
  return useIsFocused() && inFront;
}
