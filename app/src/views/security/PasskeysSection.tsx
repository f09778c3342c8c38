import type { Passkey } from '@bpc/protocol';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { isRefusedAs } from '@/api/failure';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { usePasskeys } from '@/hooks/security/usePasskeys';
import { ConfirmPasswordSheet } from './ConfirmPasswordSheet';

const dayOf = (time: string): string => format(time, 'd MMM yyyy');

/** My passkeys. Where none can be used and I have none, it is absent. */
export function PasskeysSection(): ReactElement | null {
  const { t } = useTranslation('signIn', { keyPrefix: 'passkeys' });
  const { passkeys, canAdd, add, remove } = usePasskeys();
  const [askingPassword, setAskingPassword] = useState(false);
  const [problem, setProblem] = useState<string>();
  if (!canAdd && passkeys.length === 0) return null;

  function begin(): void {
    setProblem(undefined);
    add().then(setProblem, (error: unknown) =>
      isRefusedAs(error, 'forbidden') ? setAskingPassword(true) : setProblem(describeFailure(error)),
    );
  }
  async function continueWith(password: string): Promise<void> {
    setProblem(await add(password));
    setAskingPassword(false);
  }
  const nameOf = ({ name }: Passkey): string => (name ? t('madeOn', { name }) : t('unnamed'));

  return (
    <>
      <Section title={t('title')}>
        {passkeys.map((passkey) => (
          <SettingRow
            key={passkey.id}
            icon="finger-print-outline"
            label={nameOf(passkey)}
            detail={t(passkey.lastUsedAt ? 'used' : 'unused', {
              added: dayOf(passkey.createdAt),
              used: passkey.lastUsedAt ? dayOf(passkey.lastUsedAt) : '',
            })}
            beside={
              <IconButton
                icon="trash-outline"
                size="md"
                tone="secondary"
                label={t('removeNamed', { name: nameOf(passkey) })}
                onPress={() => void remove(passkey).catch(notifyFailure)}
              />
            }
          />
        ))}
        {canAdd && <SettingRow icon="add" label={t('add')} detail={t('addDetail')} onPress={begin} />}
      </Section>
      <Notice kind="error" message={problem} />
      {askingPassword && <ConfirmPasswordSheet onConfirm={continueWith} onClose={() => setAskingPassword(false)} />}
    </>
  );
}
