import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon';

interface DirectionIconProps {
  record: CallRecord;
  size: 'xs' | 'md';
}

/** A slanted arrow that comes in or goes out. */
export function DirectionIcon({ record: { direction, state }, size }: DirectionIconProps): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <View style={styles.slanted}>
      <Icon
        name={direction === 'inbound' ? 'arrow-down-outline' : 'arrow-up-outline'}
        label={t(`outcome.${direction}`)}
        size={size}
        tone={state === 'missed' ? 'danger' : 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slanted: { transform: [{ rotate: '45deg' }] } });
