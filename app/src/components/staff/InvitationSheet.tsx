import type { Invitation } from '@bpc/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fullTime } from '@/utils/listTime';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { copyText } from '@/device/clipboard';
import { QrCode } from './QrCode';

interface InvitationSheetProps {
  name: string;
  invitation: Invitation;
  onClose: () => void;
}

/** A new invitation link, to copy or to scan. */
export function InvitationSheet({ name, invitation, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { inviteUrl, expiresAt, localOnly, mailed } = invitation;
  // The sheet covers the usual notice, so the button says it too.
  const [copied, setCopied] = useState(false);
  return (
    <Sheet visible title={t('invite.linkFor', { name })} onClose={onClose}>
      {localOnly && <Notice kind="warning" title={t('invite.localOnlyTitle')} message={t('invite.localOnly')} />}
      <Text tone="secondary">{t(mailed ? 'invite.mailed' : 'invite.notMailed')}</Text>
      <QrCode text={inviteUrl} label={t('invite.qrCode')} />
      <Text variant="small" centered selectable>
        {inviteUrl}
      </Text>
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'invite.copied' : 'invite.copy')}
        onPress={() => void copyText(inviteUrl).then(setCopied)}
      />
      <Text variant="small" tone="secondary" centered>
        {t('invite.expires', { date: fullTime(expiresAt) })}
      </Text>
    </Sheet>
  );
}
