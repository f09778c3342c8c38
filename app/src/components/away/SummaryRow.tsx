import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface SummaryRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** A word in the accent before the detail, such as "Urgent". */
  flag?: string;
  /** A button at the end of the row. */
  action?: ReactNode;
  onPress: () => void;
}

/** One thing that came while I was away. It leads to its place. */
export function SummaryRow({ icon, title, detail, flag, action, onPress }: SummaryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable aria-label={[title, flag, detail].filter(Boolean).join(', ')} onPress={onPress} style={styles.target}>
        <Icon name={icon} tone="secondary" />
        <View style={styles.lines}>
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {flag ? (
              <Text variant="label" tone="accent">
                {`${flag} `}
              </Text>
            ) : null}
            {detail}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ size, space, radius, line }) => ({
  // With large text, the button goes under the words.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: space.sm,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: size.form / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.md,
    outlineOffset: -line.thick,
  },
  lines: { flex: 1 },
}));
