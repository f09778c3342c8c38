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
import { Text } from '../common/Text';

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

                inputMode="tel"
                autoComplete="off"
                onSubmitEditing={onSubmit}
              />
            </View>
            <View style={styles.rest}>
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
          </View>
        );
      })}
      <Text variant="small" tone="secondary">
        {t('numberHint')}
      </Text>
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

const useStyles = makeStyles(({ size, space, typography }) => ({
  // Where a whole number would not fit beside its label, the label goes under it.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  number: { flexGrow: 2, flexBasis: size.form / 2 },
  rest: { flexGrow: 1, flexBasis: size.form / 3, flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
  // Level with the boxes, under their labels.
  remove: { marginTop: typography.label.lineHeight + space.xs, marginHorizontal: -space.sm },
}));
