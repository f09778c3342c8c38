import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/common/FormField';
import { newPasswordInput } from './fieldProps';

interface NewPasswordFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label?: string;
  onSubmitEditing: () => void;
}

/** The field in which someone chooses a password, with its rule under it. */
export function NewPasswordField<Values extends FieldValues, Parsed>(
  props: NewPasswordFieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation('account');
  const hint = t('fields.passwordHint', { count: limits.passwordMinLength });
  return <FormField {...props} {...newPasswordInput} label={props.label ?? t('fields.password')} hint={hint} />;
}
