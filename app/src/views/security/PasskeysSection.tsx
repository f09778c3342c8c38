import type { Passkey } from '@bpc/protocol';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { usePasskeys } from '@/hooks/security/usePasskeys';
import { usePasswordAgain } from '@/hooks/security/usePasswordAgain';
import { ConfirmPasswordSheet } from './ConfirmPasswordSheet';

const dayOf = (time: string): string => format(time, 'd MMM yyyy');

/** My passkeys. Where none can be used and I have none, it is absent. */
export function PasskeysSection(): ReactElement | null {
  const { t } = useTranslation('signIn', { keyPrefix: 'passkeys' });
  const { passkeys, canAdd, add, agreeToRemove, remove } = usePasskeys();
  const { attempt, asking } = usePasswordAgain();
  const [problem, setProblem] = useState<string>();
  if (!canAdd && passkeys.length === 0) return null;

  function begin(): void {
    setProblem(undefined);
    attempt((password) => add(password).then(setProblem)).catch((error: unknown) => setProblem(describeFailure(error)));
  }
  async function discard(passkey: Passkey): Promise<void> {
    if (await agreeToRemove()) await attempt((password) => remove(passkey, password));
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
                onPress={() => void discard(passkey).catch(notifyFailure)}
              />
            }
          />
        ))}
        {canAdd && <SettingRow icon="add" label={t('add')} detail={t('addDetail')} onPress={begin} />}
      </Section>
      <Notice kind="error" message={problem} />
      {asking && <ConfirmPasswordSheet {...asking} />}
    </>
  );
}
