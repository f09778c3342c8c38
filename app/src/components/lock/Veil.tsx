import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed } from '@/device/concealed';
import { isVeiled, useLock } from '@/stores/lockStore';

interface VeilProps {
  children: ReactNode;
}

/** Hides its content while the app lock asks for it. The content stays mounted, so nothing typed is lost. */
export function Veil({ children }: VeilProps): ReactElement {
  const veiled = useLock(isVeiled);
  // Flattened or not by turns, a view would have its children moved between native parents.
  return (
    <View collapsable={false} {...(veiled ? concealed : { style: styles.open })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ open: { flex: 1 } });
