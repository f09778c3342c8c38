import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Sheet } from '@/components/common/Sheet';
import type { FaxControl } from '@/hooks/fax/useFaxForm';
import { makeStyles } from '@/theme';
import { RecipientPicker } from '../texts/RecipientPicker';

interface FaxNumberFieldProps {
  control: FaxControl;
}

/** Where a fax goes: a typed number, or one of a contact's. */
export function FaxNumberField({ control }: FaxNumberFieldProps): ReactElement {
  const { t } = useTranslation('fax', { keyPrefix: 'form' });
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const { onChange } = useController({ control, name: 'to' }).field;
  function pick(number: string): void {
    onChange(formatNumber(number));
    setPicking(false);
  }
  return (
    <View>
      <FormField control={control} name="to" label={t('to')} hint={t('toHint')} inputMode="tel" autoComplete="off" />
      <View style={styles.action}>
        <Button
          compact
          variant="secondary"
          icon="person-outline"
          label={t('contact')}
          onPress={() => setPicking(true)}
        />
      </View>
      <Sheet tall visible={picking} title={t('contact')} onClose={() => setPicking(false)}>
        <RecipientPicker channel="fax" onPick={pick} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ action: { flexDirection: 'row', marginTop: space.xs } }));
