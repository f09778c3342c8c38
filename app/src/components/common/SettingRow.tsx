import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { keepingShare, makeStyles, wrappingRow } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon: an avatar, say. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second control, outside the row's own target. */
  beside?: ReactNode;
  /** Shows that the row leads to another screen or a sheet. */
  chevron?: boolean;
  /** Cuts the label and the detail to a line each, in a list of names. */
  brief?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** One line of a settings list or a menu, over a hairline. Its container gives the side margins. */
export function SettingRow(props: SettingRowProps): ReactElement {
  const { label, detail, icon, leading, trailing, beside, chevron, brief, danger, onPress, ...control } = props;
  const styles = useStyles();
  const lines = brief ? 1 : undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={danger ? 'danger' : 'secondary'} /> : leading}
      <View style={styles.words}>
        <Text numberOfLines={lines} tone={danger ? 'danger' : 'primary'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </>
  );
  return (
    <View style={styles.ruled}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...control}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {beside}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  ruled: {
    ...wrappingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: line.thin,
    borderColor: colors.border,
  },
  row: {
    ...wrappingRow,
    ...keepingShare('80%'),
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.sm,
  },
  words: keepingShare('55%'),
}));
