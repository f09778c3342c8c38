import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { weekdayName, weekdays } from '@/utils/week';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SettingRow } from '../common/SettingRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface CopyDaySheetProps {
  day: number;
  onCopy: (days: number[]) => void;
  onClose: () => void;
}

/** Asks which days take one day's shifts. Those on the same side of the weekend start ticked. */
export function CopyDaySheet({ day, onCopy, onClose }: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'week' });
  const others = weekdays.filter((other) => other !== day);
  const [picked, setPicked] = useState(others.filter((other) => other > 5 === day > 5));
  return (
    <Sheet visible title={t('copy', { day: weekdayName(day) })} onClose={onClose}>
      <View>
        <Text variant="small" tone="secondary">
          {t('copyDetail')}
        </Text>
        {others.map((other) => {
          const checked = picked.includes(other);
          return (
            <SettingRow
              key={other}
              role="checkbox"
              aria-checked={checked}
              label={weekdayName(other)}
              leading={<Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'accent' : 'secondary'} />}
              onPress={() => setPicked(checked ? picked.filter((kept) => kept !== other) : [...picked, other])}
            />
          );
        })}
      </View>
      <Button
        label={t('copyTo', { count: picked.length })}
        disabled={picked.length === 0}
        onPress={() => onCopy(picked)}
      />
    </Sheet>
  );
}
