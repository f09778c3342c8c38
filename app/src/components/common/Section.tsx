import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A group of rows under a small heading. */
export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="section" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { marginTop: space.sm }, title: { marginBottom: space.xs } }));
