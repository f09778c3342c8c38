import { type AuthenticatorSetUp, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '@/hooks/session/useWorkspace';

/** Each is refused as `forbidden` when the password or the code is wrong. */
interface TwoStepActions {
  start: (password: string) => Promise<AuthenticatorSetUp>;
  /** Gives the recovery codes. */
  finish: (ticket: string, code: string) => Promise<string[]>;
  turnOff: (password: string) => Promise<void>;
}

export function useTwoStep(): TwoStepActions {
  const api = useApi();
  const client = useQueryClient();
  function refresh(): void {
    for (const route of [routes.getSecurity, routes.getTwoStepPolicy]) {
      void client.invalidateQueries({ queryKey: keyOf(route) });
    }
  }
  return {
    start: (password) => api.call(routes.startSecondFactor, { body: { password } }),
    async finish(ticket, code) {
      const { recoveryCodes } = await api.call(routes.finishSecondFactor, { body: { ticket, code } });
      refresh();
      return recoveryCodes;
    },
    turnOff: (password) => api.call(routes.removeSecondFactor, { body: { password } }).then(refresh),
  };
}
