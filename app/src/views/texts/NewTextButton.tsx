import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useGoTo } from '@/hooks/shell/useGoTo';

/** Starts a text, for those who can send one. */
export function NewTextButton(): ReactElement | null {
  const { t } = useTranslation('texts');
  const goTo = useGoTo();
  if (!useCanSend('sms')) return null;
  return (
    <Button
      compact
      yields
      variant="inverse"
      icon="add"
      label={t('newShort')}
      spokenLabel={t('new')}
      onPress={() => goTo('NewText')}
    />
  );
}
