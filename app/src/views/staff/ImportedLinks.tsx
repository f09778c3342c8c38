import type { PeopleImport } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { copyText } from '@/device/clipboard';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useGoBack } from '@/hooks/shell/useGoBack';

interface ImportedLinksProps {
  invitations: PeopleImport['invitations'];
}

/** An address may begin like a formula, and this is pasted into spreadsheets. */
const asCell = (email: string): string => email.replace(/^[=+-]/, "'$&");

/** The links of an import. The server keeps only their hashes, so leaving without them needs a yes. */
export function ImportedLinks({ invitations }: ImportedLinksProps): ReactElement {
  const { t } = useTranslation('staff');
  const [copied, setCopied] = useState(false);
  const [first] = invitations;
  const mustCopy = first?.mailed === false && !copied;
  useDiscardGuard(mustCopy, {
    title: t('import.leaveTitle'),
    message: t('import.leaveMessage'),
    confirmLabel: t('import.leave'),
  });
  const copy = (): void =>
    void copyText(invitations.map(({ email, inviteUrl }) => `${asCell(email)}\t${inviteUrl}`).join('\n')).then(
      setCopied,
    );
  return (
    <>
      {first?.localOnly && <Notice kind="warning" message={t('import.localOnly')} />}
      {first && (
        <>
          <Notice message={t(first.mailed ? 'import.mailed' : 'import.notMailed')} />
          <Button
            variant={mustCopy ? 'primary' : 'secondary'}
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={t('import.copy')}
            onPress={copy}
          />
        </>
      )}
      <Button variant={mustCopy ? 'secondary' : 'primary'} label={t('import.done')} onPress={useGoBack()} />
    </>
  );
}
