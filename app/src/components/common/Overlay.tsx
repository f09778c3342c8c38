import { type ReactElement, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useFocusReturn } from '@/device/focusReturn';
import { useLock } from '@/stores/lockStore';
import { Veil } from '../lock/Veil';

/** A `Modal` that obeys the app lock: it is veiled, and waits rather than open over the lock screen. */
export function Overlay({ visible = true, children, ...modal }: ModalProps): ReactElement {
  const locked = useLock((state) => state.locked);
  const [wasShown, setWasShown] = useState(visible && !locked);
  const shown = visible && (wasShown || !locked);
  if (shown !== wasShown) setWasShown(shown);
  useFocusReturn(shown);
  return (
    <Modal {...modal} visible={shown}>
      <Veil>{children}</Veil>
    </Modal>
  );
}
