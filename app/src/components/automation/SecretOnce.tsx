import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/device/clipboard';
import { useCloseGuard } from '@/hooks/automation/useCloseGuard';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

interface SecretOnceProps {
  label: string;
  hint: string;
  secret: string;
  onDone: () => void;
}

/** A secret that the server will never give again, for a sheet. */
export function SecretOnce({ label, hint, secret, onDone }: SecretOnceProps): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'secret' });
  const [copied, setCopied] = useState(false);
  useCloseGuard(copied ? undefined : 'secret');
  return (
    <>
      <Notice kind="warning" message={t('once')} />
      <TextField autoFocus readOnly selectTextOnFocus label={label} value={secret} />
      <Text variant="small" tone="secondary">
        {hint}
      </Text>
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'copied' : 'copy')}
        onPress={() => void copyText(secret).then(setCopied)}
      />
      <Button variant="secondary" label={t('done')} onPress={onDone} />
    </>
  );
}
