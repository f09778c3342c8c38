import type { ReactElement } from 'react';
import { View } from 'react-native';
import { largeText, makeStyles, type Tone } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface CallTagProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** One short fact about a call. */
export function CallTag({ icon, text, tone = 'secondary' }: CallTagProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.tag}>
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="small" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: largeText ? space.sm : 0,
  },
  text: { flexShrink: 1 },
}));
