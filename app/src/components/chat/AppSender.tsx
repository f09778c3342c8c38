import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { byTouch } from '@/device/pointer';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

export const appIcon = 'flash-outline';

interface AppSenderProps {
  name: string;
}

/** An incoming webhook's name, with the mark that tells it from a person. */
export function AppSender({ name }: AppSenderProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.sender}>
      <Avatar name={name} kind="room" icon={appIcon} size="sm" />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <View style={styles.mark}>
        <Text variant="tiny" tone="secondary">
          {t('app.mark')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  sender: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: byTouch ? size.touch : size.compact,
  },
  name: { flexShrink: 1 },
  mark: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.selected,
  },
}));
