import { routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { useSubmit } from '@/hooks/shell/useSubmit';

interface GuestNameFormProps {
  name: string;
  onAsk: (name: string) => void;
}

/** All that a guest has to give. */
export function GuestNameForm({ name, onAsk }: GuestNameFormProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const form = useForm({ resolver: zodResolver(routes.enterLobby.body), defaultValues: { name } });
  const { submit } = useSubmit(form, async (values) => onAsk(values.name));
  return (
    <>
      <FormField
        {...nameInput}
        control={form.control}
        name="name"
        label={t('link.name')}
        hint={t('link.lobby')}
        onSubmitEditing={submit}
      />
      <Button label={t('link.ask')} onPress={submit} />
    </>
  );
}
