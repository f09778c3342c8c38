import { type ReactElement, type ReactNode, useCallback } from 'react';
import { InputWatch } from '@/device/InputWatch';
import { useAlerts } from '@/hooks/notifications/useAlerts';
import { useDeviceSigns } from '@/hooks/notifications/useDeviceSigns';
import { usePushTarget } from '@/hooks/notifications/usePushTarget';
import { useTaps } from '@/hooks/notifications/useTaps';
import { useEngine } from '@/hooks/session/useWorkspace';

interface AlertHostProps {
  children: ReactNode;
}

/** Runs notifications for the signed-in screens inside it. */
export function AlertHost({ children }: AlertHostProps): ReactElement {
  const { attendance } = useEngine().alerts;
  useDeviceSigns();
  useAlerts();
  useTaps();
  usePushTarget();
  const onInput = useCallback(() => attendance.noteInput(), [attendance]);
  return <InputWatch onInput={onInput}>{children}</InputWatch>;
}
