import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme';

interface CallStageProps {
  top?: ReactNode;
  children: ReactNode;
  /** Stays in reach, however much is above it. */
  foot: ReactNode;
}

/** The layout of a call's page: a top line, what scrolls, and the main buttons. */
export function CallStage({ top, children, foot }: CallStageProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.top}>{top}</View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.foot}>{foot}</View>
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  top: { minHeight: size.header, justifyContent: 'center', paddingHorizontal: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.sm },
  foot: { gap: space.sm, padding: space.lg, paddingBottom: space.xl },
}));
