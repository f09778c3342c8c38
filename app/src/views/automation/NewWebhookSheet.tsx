import { type NewWebhook, organisationEvents, roomEvents, type Webhook } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/automation/GuardedSheet';
import { NameForm } from '@/components/automation/NameForm';
import { OutgoingForm } from '@/components/automation/OutgoingForm';
import { SecretOnce } from '@/components/automation/SecretOnce';
import { Text } from '@/components/common/Text';

interface NewWebhookSheetProps {
  direction: Webhook['direction'];
  inRoom: boolean;
  onCreate: (webhook: NewWebhook) => Promise<string>;
  onClose: () => void;
}

/** Adds a webhook, and then shows its secret. */
export function NewWebhookSheet({ direction, inRoom, onCreate, onClose }: NewWebhookSheetProps): ReactElement {
  const { t } = useTranslation('automation');
  const [secret, setSecret] = useState<string>();
  const save = (webhook: NewWebhook): Promise<void> => onCreate(webhook).then(setSecret);
  return (
    <GuardedSheet title={t(`${direction}.add`)} onClose={onClose}>
      {secret ? (
        <SecretOnce
          label={t(`${direction}.secret`)}
          hint={t(`${direction}.secretHint`)}
          secret={secret}
          onDone={onClose}
        />
      ) : (
        <>
          {inRoom && <Text tone="secondary">{t(`${direction}.roomNote`)}</Text>}
          {direction === 'incoming' ? (
            <NameForm
              hint={t('incoming.nameHint')}
              action={t('webhooks.save')}
              onSave={(name) => save({ direction, name })}
            />
          ) : (
            <OutgoingForm
              offered={inRoom ? roomEvents : organisationEvents}
              onSave={(form) => save({ direction, ...form })}
            />
          )}
        </>
      )}
    </GuardedSheet>
  );
}
