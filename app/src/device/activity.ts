import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** True while the person is looking at the app. */
export const isInFront = (): boolean => AppState.currentState === 'active';

export function onFrontChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// Left on, the library would probe an outside host to judge the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: () => void): () => void {
  let last: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ type }) => {
    if (last !== undefined && type !== last) listener();
    last = type;
  });
}
