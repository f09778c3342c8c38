import type { Contact } from '@bpc/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormFoot } from '@/components/common/FormFoot';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { NumberFields } from '@/components/contacts/NumberFields';
import { useContactEditor } from '@/hooks/contacts/useContactEditor';

interface ContactFormViewProps {
  /** Left out for a new one. */
  contact?: Contact;
  /** A number to add, such as a caller's. */
  number?: string;
}

/** The form that adds or edits a work contact. Once saved, it gives way to the contact's own screen. */
export function ContactFormView({ contact, number }: ContactFormViewProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const { control, submit, busy, failure, news, saved } = useContactEditor(contact, number);
  const contactId = saved?.id;
  // In an effect, so that the guard against losing the form has let go by then.
  useEffect(() => {
    if (contactId) navigation.dispatch(StackActions.popTo('Contact', { contactId }));
  }, [navigation, contactId]);
  const field = { control, autoComplete: 'off', onSubmitEditing: submit } as const;
  return (
    <>
      <FormScroll>
        <FormField {...field} name="name" label={t('form.name')} autoCapitalize="words" autoFocus={!contact} />
        <FormField {...field} name="company" label={t('form.company')} autoCapitalize="words" />
        <FormField {...field} name="title" label={t('form.title')} />
        <FormField {...field} name="email" label={t('form.email')} inputMode="email" autoCapitalize="none" />
        <NumberFields control={control} onSubmit={submit} />
      </FormScroll>
      <FormFoot width="form">
        <Notice kind={failure ? 'error' : 'warning'} message={failure ?? news} />
        <Button label={t('common:save')} busy={busy} onPress={submit} />
      </FormFoot>
    </>
  );
}
