import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface CardFrameProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** The main control, beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The look that all cards in a conversation share. */
export function CardFrame({ icon, tone, title, detail, action, children }: CardFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.head}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="small" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  card: {
    alignSelf: 'stretch',
    marginVertical: space.xxs,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
