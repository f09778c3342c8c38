import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

/** A screen layout that marks the page's main content, and keeps it clear of a notch at the side. */
export function mainRegion({ children }: { children: ReactElement }): ReactElement {
  return (
    <SafeAreaView role="main" edges={['left', 'right']} style={styles.fill}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
