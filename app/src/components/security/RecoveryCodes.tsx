import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/device/clipboard';
import { useCloseGuard } from '@/hooks/automation/useCloseGuard';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface RecoveryCodesProps {
  codes: string[];
  /** Left out inside a form, whose own button goes on. */
  onDone?: () => void;
}

/** The codes that stand in for a lost authenticator app. The server never gives them again. */
export function RecoveryCodes({ codes, onDone }: RecoveryCodesProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep.recovery' });
  const [copied, setCopied] = useState(false);
  useCloseGuard(copied ? undefined : 'secret');
  const list = codes.join('\n');
  return (
    <>
      <Notice kind="warning" title={t('title')} message={t('advice')} />
      <Text variant="code" centered selectable>
        {list}
      </Text>
      <Button
        variant={onDone ? 'primary' : 'secondary'}
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'copied' : 'copy')}
        onPress={() => void copyText(list).then(setCopied)}
      />
      {onDone && <Button variant="secondary" label={t('done')} onPress={onDone} />}
    </>
  );
}
