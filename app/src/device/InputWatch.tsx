import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface InputWatchProps {
  onInput: () => void;
  children: ReactNode;
}

/** Reports each touch on its children, and takes none of them. */
export function InputWatch({ onInput, children }: InputWatchProps): ReactElement {
  return (
    <View style={styles.fill} onTouchStart={onInput}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
