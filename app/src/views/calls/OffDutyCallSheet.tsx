import type { Presence } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/common/Sheet';
import { useAbsenceWords } from '@/hooks/hours/useAbsenceWords';
import { type OutgoingCall, requestCall, useCallStore } from '@/stores/callStore';
import { OffDutyRoutes } from './OffDutyRoutes';

interface OffDutyCallSheetProps {
  callee: Presence;
  request: OutgoingCall;
}

const close = (): void => useCallStore.setState({ offDuty: undefined });

/** Asks before a call to someone who is off. */
export function OffDutyCallSheet({ callee, request }: OffDutyCallSheetProps): ReactElement {
  const { state } = useAbsenceWords()(callee);
  function call(anyway: boolean): void {
    close();
    requestCall({ ...request, anyway });
  }
  return (
    <Sheet visible title={state} onClose={close}>
      <OffDutyRoutes how="call" callee={callee} onChoose={call} />
    </Sheet>
  );
}
