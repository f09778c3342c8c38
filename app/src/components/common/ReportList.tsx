import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

interface ReportListProps<Line> {
  title: string;
  /** What stands between the title and the lines. */
  children: ReactNode;
  lines: Line[];
  renderLine: (line: Line, index: number) => ReactElement;
}

/** A centred column of any number of lines, under a title and a summary. */
export function ReportList<Line>({ title, children, lines, renderLine }: ReportListProps<Line>): ReactElement {
  const styles = useStyles();
  const header = (
    <View style={styles.summary}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
  return (
    <FlatList
      focusable
      data={lines}
      windowSize={5}
      initialNumToRender={16}
      keyExtractor={(_, index) => String(index)}
      contentContainerStyle={styles.column}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => renderLine(item, index)}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.column + 2 * space.lg, alignSelf: 'center', padding: space.lg },
  summary: { gap: space.xs, paddingVertical: space.sm },
}));
