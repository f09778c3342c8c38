import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentInput } from '@/device/MomentInput';
import type { MeetingFormControl } from '@/hooks/meetings/useMeetingForm';
import { makeStyles } from '@/theme';
import { localTimeZone, zoneCity } from '@/utils/places';
import { Text } from '../common/Text';

interface StartFieldProps {
  control: MeetingFormControl;
}

/** A meeting's date and time, in the device's own zone. */
export function StartField({ control }: StartFieldProps): ReactElement {
  const { t } = useTranslation('meetings');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const { error } = fieldState;
  return (
    <View style={styles.field}>
      <Text variant="label">{t('form.start')}</Text>
      <MomentInput label={t('form.start')} autoFocus={false} value={field.value} onChange={field.onChange} />
      <Text variant="small" tone={error ? 'danger' : 'secondary'} role={error && 'alert'}>
        {error?.message ?? t('detail.zone', { city: zoneCity(localTimeZone()) })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { gap: space.xs } }));
