import type { Shift } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { shiftsPerDay, weekdayName } from '@/utils/week';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ShiftRow } from './ShiftRow';

interface DayShiftsProps {
  day: number;
  shifts: Shift[];
  /** False in a week with no shifts, where no day is off. */
  isScheduled: boolean;
  onChange: (shifts: Shift[]) => void;
  onAdd: () => void;
  onCopy: () => void;
}

/** One day of the week with its shifts. */
export function DayShifts({ day, shifts, isScheduled, onChange, onAdd, onCopy }: DayShiftsProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'week' });
  const styles = useStyles();
  const name = weekdayName(day);
  const isWorked = shifts.length > 0;
  return (
    <View role="group" aria-label={name} style={[styles.day, isWorked && styles.worked]}>
      <View style={styles.top}>
        <Text weight={isWorked ? 'medium' : 'regular'} tone={isWorked ? 'primary' : 'secondary'} style={styles.name}>
          {name}
        </Text>
        {!isWorked && isScheduled && (
          <Text variant="small" tone="secondary">
            {t('off')}
          </Text>
        )}
        {isWorked && (
          <IconButton
            icon="copy-outline"
            size="md"
            tone="secondary"
            label={t('copy', { day: name })}
            onPress={onCopy}
          />
        )}
        <IconButton
          icon="add"
          label={t('add', { day: name })}
          disabled={shifts.length >= shiftsPerDay}
          onPress={onAdd}
        />
      </View>
      <View style={styles.shifts}>
        {shifts.map((shift, index) => (
          <ShiftRow
            key={index}
            shift={shift}
            number={index + 1}
            onChange={(changed) => onChange(shifts.map((other) => (other === shift ? changed : other)))}
            onRemove={() => onChange(shifts.filter((other) => other !== shift))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  day: { borderBottomWidth: line.thin, borderColor: colors.border },
  worked: { paddingBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  shifts: { gap: space.sm },
}));
