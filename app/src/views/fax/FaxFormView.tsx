import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormFoot } from '@/components/common/FormFoot';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useFaxForm } from '@/hooks/fax/useFaxForm';
import { FaxFilesField } from './FaxFilesField';
import { FaxNumberField } from './FaxNumberField';

/** The form that sends a fax. Once that is queued, it gives way to the fax's own screen. */
export function FaxFormView(): ReactElement {
  const { t } = useTranslation('fax');
  const navigation = useNavigation();
  const { control, submit, busy, failure, stage, sent } = useFaxForm();
  const { value: withCover, onChange: setWithCover } = useController({ control, name: 'withCover' }).field;
  const { errors } = useFormState({ control });
  const faxId = sent?.id;
  // In an effect, so that the guard against losing the form has let go by then.
  useEffect(() => {
    if (faxId) navigation.dispatch(StackActions.popTo('Fax', { faxId }));
  }, [navigation, faxId]);
  const field = { control, autoComplete: 'off' } as const;
  return (
    <>
      <FormScroll>
        <FaxNumberField control={control} />
        <FaxFilesField control={control} />
        <SwitchRow label={t('form.cover')} detail={t('form.coverDetail')} value={withCover} onChange={setWithCover} />
        {(withCover || errors.cover) && (
          <>
            <FormField {...field} name="cover.to" label={t('form.coverTo')} hint={t('form.coverToHint')} />
            <FormField {...field} name="cover.from" label={t('form.coverFrom')} hint={t('form.coverFromHint')} />
            <FormField {...field} name="cover.note" label={t('form.note')} multiline />
          </>
        )}
      </FormScroll>
      <FormFoot width="form">
        <Notice kind={failure ? 'error' : 'info'} message={failure ?? stage} />
        <Button label={t('send')} busy={busy} onPress={submit} />
      </FormFoot>
    </>
  );
}
