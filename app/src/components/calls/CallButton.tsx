import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { IconButton } from '../common/IconButton';

interface CallButtonProps {
  /** A colleague's id, or a number. */
  to: string;
  name: string;
}

/** Calls someone with one tap. */
export function CallButton({ to, name }: CallButtonProps): ReactElement {
  const { t } = useTranslation('calls');
  const placeCall = usePlaceCall();
  return <IconButton icon="call-outline" label={t('callName', { name })} onPress={() => placeCall(to, name)} />;
}
