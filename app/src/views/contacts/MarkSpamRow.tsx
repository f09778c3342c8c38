import { type CallRemote, canDial } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { SettingRow } from '@/components/common/SettingRow';
import { useSpamActions } from '@/hooks/contacts/useSpamActions';
import { useMe } from '@/hooks/session/useMe';

interface MarkSpamRowProps {
  remote: CallRemote;
}

/** Lets an administrator put an outside caller on the spam list, or take them off it. */
export function MarkSpamRow({ remote }: MarkSpamRowProps): ReactElement | null {
  const { t } = useTranslation('contacts', { keyPrefix: 'spam' });
  const { add, remove } = useSpamActions();
  const isAdmin = useMe()?.user.role === 'admin';
  const { remoteKind, remoteNumber: number, remoteUserId, caller } = remote;
  if (!isAdmin || remoteUserId || !number || !canDial(remoteKind)) return null;
  return caller.label === 'spam' ? (
    <SettingRow icon="checkmark-circle-outline" label={t('unmark')} onPress={() => remove(number)} />
  ) : (
    <SettingRow danger icon="warning-outline" label={t('mark')} onPress={() => void add(number).catch(notifyFailure)} />
  );
}
