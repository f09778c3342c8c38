import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keepsFocus } from '@/device/typing';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface AlsoToRoomProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The tick that shows a reply in the conversation's own timeline too. */
export function AlsoToRoom({ label, checked, onChange }: AlsoToRoomProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...keepsFocus}>
      <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
        <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'accent' : 'secondary'} />
        <Text variant="small" tone="secondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));
