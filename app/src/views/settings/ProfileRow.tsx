import { nameField, type User } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { nameInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { useSubmit } from '@/hooks/shell/useSubmit';

const resolver = zodResolver(z.object({ displayName: nameField }));

interface ProfileRowProps {
  user: User;
}

/** Who I am, and a sheet for changing my name. Closing the sheet keeps what was typed. */
export function ProfileRow({ user: { id, displayName, email } }: ProfileRowProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [editing, setEditing] = useState(false);
  const updateMe = useUpdateMe();
  const form = useForm({ resolver, values: { displayName } });
  const { submit, busy, failure } = useSubmit(form, async (change) => {
    await updateMe(change);
    setEditing(false);
  });
  return (
    <>
      <SettingRow
        leading={<PersonAvatar userId={id} name={displayName} size="xl" />}
        label={displayName}
        detail={email}
        trailing={<Icon name="create-outline" tone="secondary" label={t('settings.changeName')} />}
        onPress={() => setEditing(true)}
      />
      <Sheet visible={editing} title={t('settings.changeName')} onClose={() => setEditing(false)}>
        <FormField
          {...nameInput}
          autoFocus
          control={form.control}
          name="displayName"
          label={t('fields.yourName')}
          onSubmitEditing={submit}
        />
        <Notice kind="error" message={failure} />
        <Button label={t('common:save')} busy={busy} onPress={submit} />
      </Sheet>
    </>
  );
}
