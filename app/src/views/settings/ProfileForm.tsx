import { profileSchema, type User } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { SelectField } from '@/components/common/SelectField';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useTimeZones } from '@/hooks/settings/useTimeZones';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { notify } from '@/utils/notify';

const resolver = zodResolver(profileSchema);

interface ProfileFormProps {
  user: User;
}

/** My name, job title and time zone. */
export function ProfileForm({ user }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'common']);
  const updateMe = useUpdateMe();
  const timeZone = user.timeZone ?? 'UTC';
  const zones = useTimeZones(timeZone);
  const form = useForm({
    resolver,
    values: { displayName: user.displayName, title: user.title ?? '', timeZone },
    // A change made on another device must not undo what is being typed here.
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty && Object.keys(formState.dirtyFields).length > 0);
  const { submit, busy, failure } = useSubmit(form, async (profile) => {
    await updateMe(profile);
    form.reset({ ...profile, title: profile.title ?? '' }, { keepDirtyValues: false });
    notify(t('profile.saved'));
  });
  const field = { control, onSubmitEditing: submit };
  return (
    <>
      <FormField {...nameInput} {...field} name="displayName" label={t('account:fields.yourName')} />
      <FormField {...field} name="title" label={t('profile.title')} hint={t('profile.titleHint')} />
      <SelectField control={control} name="timeZone" label={t('profile.timeZone')} options={zones} />
      <Notice kind="error" message={failure} />
      <Button label={t('common:save')} busy={busy} onPress={submit} />
    </>
  );
}
