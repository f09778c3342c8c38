import { organisationEvents, roomEvents, type Webhook, type WebhookChanges } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GuardedSheet } from '@/components/automation/GuardedSheet';
import { NameForm } from '@/components/automation/NameForm';
import { OutgoingForm } from '@/components/automation/OutgoingForm';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { useEventLabel } from '@/hooks/automation/useEventLabel';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { fullTime } from '@/utils/listTime';
import { DeliveryLog } from './DeliveryLog';

interface WebhookSheetProps {
  webhook: Webhook;
  onChange: (changes: WebhookChanges) => Promise<void>;
  onRemove: () => void;
  onClose: () => void;
}

/** One webhook, for someone who manages it. */
export function WebhookSheet({ webhook, onChange, onRemove, onClose }: WebhookSheetProps): ReactElement {
  const { t } = useTranslation('automation');
  const labelOf = useEventLabel();
  const [editing, setEditing] = useState(false);
  const { name, direction, conversationId, host, events, active, makerId, createdAt } = webhook;
  const maker = usePersonName()(makerId);
  const does = host ? `${t('outgoing.detail', { host })}: ${events.map(labelOf).join(', ')}` : t('incoming.roomDetail');
  const save = (changes: WebhookChanges): Promise<void> => onChange(changes).then(() => setEditing(false));
  if (editing) {
    return (
      <GuardedSheet title={t('webhooks.editing', { name })} onClose={() => setEditing(false)}>
        {direction === 'incoming' ? (
          <NameForm
            saved={name}
            hint={t('incoming.nameHint')}
            action={t('webhooks.saveChanges')}
            onSave={(typed) => save({ name: typed })}
          />
        ) : (
          <OutgoingForm
            saved={webhook}
            offered={conversationId ? roomEvents : organisationEvents}
            onSave={({ url, ...rest }) => save({ ...rest, url: url || undefined })}
          />
        )}
      </GuardedSheet>
    );
  }
  return (
    <GuardedSheet title={name} onClose={onClose}>
      <Text>{does}</Text>
      <Text variant="small" tone="secondary">
        {t('webhooks.madeBy', { name: maker, time: fullTime(createdAt) })}
      </Text>
      <Notice kind="warning" message={active ? undefined : t('webhooks.stopped')} />
      <View>
        {active && (
          <SettingRow chevron icon="create-outline" label={t('webhooks.edit')} onPress={() => setEditing(true)} />
        )}
        <SettingRow danger icon="trash-outline" label={t('webhooks.remove')} onPress={onRemove} />
      </View>
      {direction === 'outgoing' && <DeliveryLog webhook={webhook} />}
    </GuardedSheet>
  );
}
