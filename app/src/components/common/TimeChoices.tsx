import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { isToday } from 'date-fns/isToday';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentInput } from '@/device/MomentInput';
import { clock } from '@/utils/listTime';
import { type TimeChoice, usualTimeChoices } from '@/utils/timeChoices';
import { Button } from './Button';
import { Notice } from './Notice';
import { SettingRow } from './SettingRow';
import { Text } from './Text';

export interface TimeChoicesProps {
  /** Left out, they are `usualTimeChoices()`. */
  choices?: TimeChoice[];
  /** Gets a timestamp in the future. */
  onPick: (at: string) => void;
}

const dayAndTime = new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric', minute: '2-digit' });

/** A few ready times, and a date and time of one's own. */
export function TimeChoices({ choices = usualTimeChoices(), onPick }: TimeChoicesProps): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'time' });
  const [openedAt] = useState(() => new Date());
  const [custom, setCustom] = useState<Date>();
  const [error, setError] = useState<string>();
  if (custom) {
    const change = (moment: Date): void => {
      setCustom(moment);
      setError(undefined);
    };
    return (
      <>
        <Text variant="label">{t('field')}</Text>
        <MomentInput label={t('field')} value={custom} onChange={change} />
        <Notice kind="error" message={error} />
        <Button
          label={t('set')}
          onPress={() => (isFuture(custom) ? onPick(custom.toISOString()) : setError(t('past')))}
        />
      </>
    );
  }
  return (
    <View>
      {choices.map(({ label, at }) => (
        <SettingRow
          key={label}
          label={label}
          trailing={
            <Text variant="small" tone="secondary">
              {(isToday(at(openedAt)) ? clock : dayAndTime).format(at(openedAt))}
            </Text>
          }
          onPress={() => onPick(at(new Date()).toISOString())}
        />
      ))}
      <SettingRow chevron label={t('custom')} onPress={() => setCustom(startOfHour(addHours(new Date(), 2)))} />
    </View>
  );
}
