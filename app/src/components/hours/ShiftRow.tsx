import type { Shift } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WallInput } from '@/device/WallInput';
import { makeStyles } from '@/theme';
import { endingOf, weekdayName } from '@/utils/week';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface ShiftRowProps {
  shift: Shift;
  /** Its place in the day, from 1. */
  number: number;
  onChange: (shift: Shift) => void;
  onRemove: () => void;
}

/** When one shift starts and ends. It says so when the end falls on the next day. */
export function ShiftRow({ shift, number, onChange, onRemove }: ShiftRowProps): ReactElement {
  const { t } = useTranslation(['hours', 'common']);
  const styles = useStyles();
  const name = t('week.shift', { day: weekdayName(shift.day), number });
  const ending = endingOf(shift);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.time}>
          <WallInput
            kind="time"
            label={t('week.start', { shift: name })}
            value={shift.from}
            onChange={(from) => onChange({ ...shift, from })}
          />
        </View>
        <Text variant="small" tone="secondary">
          {t('week.to')}
        </Text>
        <View style={styles.time}>
          <WallInput
            kind="time"
            label={t('week.end', { shift: name })}
            value={shift.to === '24:00' ? '00:00' : shift.to}
            onChange={(to) => onChange({ ...shift, to })}
          />
        </View>
        <IconButton icon="close" size="md" tone="secondary" label={t('common:remove', { name })} onPress={onRemove} />
      </View>
      {ending && (
        <Text aria-live="polite" variant="small" tone={ending === 'unfinished' ? 'danger' : 'accent'}>
          {t(`week.${ending}`, { day: weekdayName(shift.day + 1) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { flex: 1 },
}));
