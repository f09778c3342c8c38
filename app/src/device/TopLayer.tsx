import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  label: string;
  /** Called on Back or Esc. */
  onLeave: () => void;
  children: ReactNode;
}

/** Covers the whole app, open sheets included. iOS would refuse a second `Modal` while one is up. */
export function TopLayer({ label, onLeave, children }: TopLayerProps): ReactElement {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onLeave}>
      {children}
    </Modal>
  );
}
