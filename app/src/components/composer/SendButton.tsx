import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onHold } from '@/device/longPress';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SendButtonProps {
  enabled: boolean;
  /** Shows a tick, since the text goes to a message that exists. */
  saves: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The round arrow at the end of the composer, filled once there is something to send. */
export function SendButton({ enabled, saves, onPress, onLongPress }: SendButtonProps): ReactElement {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  return (
    <Touchable
      feedback="fade"
      aria-label={t(saves ? 'edit.save' : 'send')}
      disabled={!enabled}
      onPress={onPress}
      onLongPress={onLongPress}
      {...(onLongPress && onHold(onLongPress))}
      style={styles.target}
    >
      <View style={[styles.disc, enabled && styles.filled]}>
        <Icon name={saves ? 'checkmark' : 'arrow-up'} tone={enabled ? 'onInverse' : 'primary'} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, radius }) => {
  const circle = { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' } as const;
  return {
    target: { ...circle, width: size.touch, height: size.touch },
    disc: { ...circle, width: size.compact, height: size.compact },
    filled: { backgroundColor: colors.inverse },
  };
});
