import { isEmergencyNumber } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useGoTo } from '@/hooks/shell/useGoTo';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface TextButtonProps {
  number: string;
  label: string;
  icon?: IconName;
}

/** Opens my thread with a number. It is absent unless I can text it. */
export function TextButton({ number, label, icon = 'chatbox-outline' }: TextButtonProps): ReactElement | null {
  const goTo = useGoTo();
  if (!useCanSend('sms') || isEmergencyNumber(number)) return null;
  return <IconButton icon={icon} label={label} onPress={() => goTo('TextThread', { with: number })} />;
}
