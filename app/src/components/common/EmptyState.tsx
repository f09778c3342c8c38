import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  message: string;
  detail?: string;
  icon?: IconName;
  /** What fills the screen. */
  action?: { label: string; onPress: () => void };
}

/** One centred line where content would be, and what to do about it. */
export function EmptyState({ message, detail, icon, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      {icon && <Icon name={icon} size="xl" tone="faint" />}
      <View style={styles.words}>
        <Text tone="secondary" centered>
          {message}
        </Text>
        {detail ? (
          <Text variant="small" tone="faint" centered>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  words: { maxWidth: size.form, gap: space.xs },
}));
