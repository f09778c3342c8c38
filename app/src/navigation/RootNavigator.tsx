import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';
import { WorkspaceProvider } from '@/hooks/session/WorkspaceProvider';
import { NotFoundScreen } from '@/screens/shell/NotFoundScreen';
import { useAlertState } from '@/stores/alertStore';
import { useDestination } from '@/stores/destinationStore';
import { useSession } from '@/stores/sessionStore';
import { useTheme } from '@/theme';
import { LockHost } from '@/views/lock/LockHost';
import type { RootParams } from './addresses';
import { linking, stateForPath } from './linking';
import { mainRegion } from './mainRegion';
import { onDemand } from './onDemand';
import { PlanGate } from './PlanGate';
import { useStackOptions } from './useStackOptions';

// In browsers too, so that screens out of sight are also out of the keyboard's reach.
enableScreens();

const Stack = createStackNavigator<RootParams>();

const InvitationScreen = onDemand('InvitationScreen');
const JoinScreen = onDemand('JoinScreen');
const SetUpScreen = onDemand('SetUpScreen');
const SignedInScreen = onDemand('SignedInScreen');
const SignInScreen = onDemand('SignInScreen');

/** All screens. It starts afresh on signing in or out, so nothing of one person's stays mounted for the next. */
export function RootNavigator(): ReactElement {
  const { t } = useTranslation(['shell', 'common', 'notifications']);
  const { scheme, colors } = useTheme();
  const stackOptions = useStackOptions();
  const signedIn = useSession((session) => session.phase === 'signedIn');
  const badge = useAlertState((state) => state.badge);
  // The address that launched the app counts only the first time.
  const [launchedSignedIn] = useState(signedIn);
  const [restarting, setRestarting] = useState(false);
  if (!restarting && signedIn !== launchedSignedIn) setRestarting(true);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: colors.page } }),
    [scheme, colors],
  );
  const Provider = signedIn ? WorkspaceProvider : Fragment;
  return (
    <Provider>
      <NavigationContainer
        theme={theme}
        linking={linking}
        initialState={restarting ? stateForPath(useDestination.getState().path) : undefined}
        onReady={() => {
          // Whoever signs in next must not land where the last person left off.
          if (signedIn || restarting) useDestination.setState({ path: undefined });
        }}
        documentTitle={{
          formatter(options, route) {
            const title = t('pageTitle', { title: options?.title ?? t(`titles.${route?.name}`, t('titles.Messages')) });
            return badge > 0 ? t('notifications:countedTitle', { badge, title }) : title;
          },
        }}
      >
        <Stack.Navigator screenOptions={stackOptions}>
          {signedIn && <Stack.Screen name="Home" component={PlanGate} />}
          <Stack.Group screenLayout={mainRegion}>
            {!signedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
            {!signedIn && <Stack.Screen name="SignedIn" component={SignedInScreen} />}
            <Stack.Screen name="SetUp" component={SetUpScreen} />
            <Stack.Screen name="Invitation" component={InvitationScreen} />
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="NotFound" component={NotFoundScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      {signedIn && <LockHost />}
    </Provider>
  );
}
