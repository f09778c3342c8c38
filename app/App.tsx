import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/common/ConfirmHost';
import { ToastHost } from '@/components/common/ToastHost';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { ThemeRoot } from '@/components/shell/ThemeRoot';
import { GestureRoot } from '@/device/gestures';
import { KeyboardRoot } from '@/device/keyboard';
import { useStartUp } from '@/hooks/shell/useStartUp';
import { useUpdateOffer } from '@/hooks/shell/useUpdateOffer';
import { startTranslations } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';

startTranslations();

/** The root: what every screen relies on, around the navigator. */
export function App(): ReactElement {
  const ready = useStartUp();
  useUpdateOffer();
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardRoot>
          <ThemeRoot>
            <CrashBoundary>{ready && <RootNavigator />}</CrashBoundary>
            <ConfirmHost />
            <ToastHost />
          </ThemeRoot>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
