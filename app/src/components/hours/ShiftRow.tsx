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
        <View style={[styles.half, styles.start]}>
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
        </View>
        <View style={[styles.half, styles.end]}>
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
      </View>
      {ending && (
        <Text aria-live="polite" variant="small" tone={ending === 'unfinished' ? 'danger' : 'accent'}>
          {t(`week.${ending}`, { day: weekdayName(shift.day + 1) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  // The end goes under the start where “AM” and “PM” would be cut off.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  start: { flexBasis: size.form / 3 + space.lg },
  end: { flexBasis: size.form / 3 + size.touch },
  time: { flex: 1 },
}));
