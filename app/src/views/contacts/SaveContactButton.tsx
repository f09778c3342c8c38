import { type CallRemote, canDial } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface SaveContactButtonProps {
  remote: CallRemote;
  variant?: 'secondary' | 'link';
  /** Runs first, to clear the way. */
  onLeave?: () => void;
}

/** Offers to save the number of a caller whom nobody knows. */
export function SaveContactButton({
  remote,
  variant = 'secondary',
  onLeave,
}: SaveContactButtonProps): ReactElement | null {
  const { t } = useTranslation('contacts');
  const goTo = useGoTo();
  const { remoteKind, remoteNumber: number, remoteUserId, caller } = remote;
  if (remoteUserId || caller.name || !number || !canDial(remoteKind)) return null;
  const open = (): void => {
    onLeave?.();
    goTo('SaveNumber', { number });
  };
  return <Button variant={variant} icon="person-add-outline" label={t('saving.open')} onPress={open} />;
}
