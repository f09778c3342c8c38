import { appScheme } from '@bpc/protocol';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useDestination } from '@/stores/destinationStore';
import { useSession } from '@/stores/sessionStore';
import { addresses, type RootParams } from './addresses';

const homePath = '/app/messages';
const signInPath = '/app/sign-in';

/** The screens for an address. A signed-out person is sent to sign in, and the address is kept for afterwards. */
export function stateForPath(path = '/app'): ReturnType<typeof getStateFromPath> {
  const signedIn = useSession.getState().phase === 'signedIn';
  const start = getStateFromPath(signedIn ? homePath : signInPath, addresses);
  if (/^\/?app\/?(\?|$)/.test(path)) return start;
  const state = getStateFromPath(path, addresses);
  const name = state?.routes[0]?.name;
  if (signedIn) return name === 'SignIn' || name === 'SignedIn' ? start : state;
  if (name !== 'Home') return state;
  useDestination.setState({ path });
  return start;
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: [`${appScheme}://`],
  config: addresses,
  getStateFromPath: stateForPath,
};
