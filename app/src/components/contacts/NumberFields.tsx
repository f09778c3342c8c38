import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContactControl } from '@/hooks/contacts/useContactEditor';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { IconButton } from '../common/IconButton';

interface NumberFieldsProps {
  control: ContactControl;
  onSubmit: () => void;
}

/** A contact's numbers, each with its label. */
export function NumberFields({ control, onSubmit }: NumberFieldsProps): ReactElement {
  const { t } = useTranslation('contacts', { keyPrefix: 'form' });
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'numbers' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <View key={id} style={styles.row}>
            <View style={styles.number}>
              <FormField
                control={control}
                name={`numbers.${index}.number`}
                label={t('number', { position })}
                hint={position === fields.length ? t('numberHint') : undefined}
                inputMode="tel"
                autoComplete="off"
                onSubmitEditing={onSubmit}
              />
            </View>
            <View style={styles.label}>
              <FormField
                control={control}
                name={`numbers.${index}.label`}
                label={t('label', { position })}
                placeholder={t('labelExample')}
                onSubmitEditing={onSubmit}
              />
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="remove-circle-outline"
                tone="secondary"
                label={t('removeNumber', { position })}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        );
      })}
      {fields.length < limits.contactNumbers && (
        <Button
          variant="secondary"
          icon="add"
          label={t('addNumber')}
          onPress={() => append({ number: '', label: '' })}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: { flex: 2 },
  label: { flex: 1 },
  // Level with the boxes, under their labels.
  remove: { marginTop: space.xl, marginHorizontal: -space.sm },
}));
