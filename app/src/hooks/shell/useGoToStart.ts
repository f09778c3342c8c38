import { CommonActions, useNavigation } from '@react-navigation/native';
import { useSession } from '@/stores/sessionStore';

/** Leaves a screen outside the tabs for Messages, or for sign-in when nobody is signed in. */
export function useGoToStart(): () => void {
  const navigation = useNavigation();
  const name = useSession((session) => (session.phase === 'signedIn' ? 'Home' : 'SignIn'));
  return () => navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
}
