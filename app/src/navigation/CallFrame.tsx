import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/common/Page';
import { Veil } from '@/components/lock/Veil';
import { useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { onDemand } from './onDemand';
import { WaitingCall } from './WaitingCall';

interface CallFrameProps {
  children: ReactNode;
}

const CallHost = onDemand('CallHost', WaitingCall);

/** Puts calls and meetings over the tabs, and their bar above them. The bar then keeps clear of the status bar for all. */
export function CallFrame({ children }: CallFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasCallBar = useCallStore(({ call, minimised }) => Boolean(call && minimised));
  const hasBar = useMeetingRoomStore(({ minimised }) => minimised) || hasCallBar;
  const below = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  return (
    <Page>
      <CallHost />
      <SafeAreaInsetsContext value={below}>
        <Veil>{children}</Veil>
      </SafeAreaInsetsContext>
    </Page>
  );
}
