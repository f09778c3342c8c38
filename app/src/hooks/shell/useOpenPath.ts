import { findFocusedRoute, LinkingContext } from '@react-navigation/native';
import { use } from 'react';
import { tabOf } from '@/config/screens';
import { useGoTo } from './useGoTo';

/** Opens the signed-in screen at an address such as `/app/calls`. */
export function useOpenPath(): (path: string) => void {
  const { options } = use(LinkingContext);
  const goTo = useGoTo();
  return (path) => {
    const state = options?.getStateFromPath?.(path, options.config);
    const route = state && findFocusedRoute(state);
    if (route && route.name in tabOf) goTo(...([route.name, route.params] as Parameters<typeof goTo>));
  };
}
