import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outcomeOf } from '@/utils/callOutcome';
import { Icon } from '../common/Icon';

interface DirectionIconProps {
  record: CallRecord;
  size: 'xs' | 'md';
}

/** A slanted arrow that comes in or goes out. */
export function DirectionIcon({ record, size }: DirectionIconProps): ReactElement {
  const { t } = useTranslation('calls');
  const { direction } = record;
  return (
    <View style={styles.slanted}>
      <Icon
        name={direction === 'inbound' ? 'arrow-down-outline' : 'arrow-up-outline'}
        label={t(`outcome.${direction}`)}
        size={size}
        tone={outcomeOf(record) === 'missed' ? 'danger' : 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slanted: { transform: [{ rotate: '45deg' }] } });
