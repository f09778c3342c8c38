import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const looks = {
  info: { icon: 'information-circle-outline', tone: 'secondary' },
  warning: { icon: 'warning-outline', tone: 'accent' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface NoticeProps {
  /** Without one nothing is drawn, so a form can always pass its error. */
  message: string | undefined;
  title?: string;
  kind?: keyof typeof looks;
}

/** A boxed remark inside a form or a page. */
export function Notice({ message, title, kind = 'info' }: NoticeProps): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={styles.box}>
      <Icon name={looks[kind].icon} tone={looks[kind].tone} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small" tone={kind === 'error' ? 'danger' : 'secondary'}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  box: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.xxs },
}));
