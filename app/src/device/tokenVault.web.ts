/** The browser holds the refresh token itself, as an HttpOnly cookie that all tabs share. */
export const tokenVault = {
  read: async (): Promise<string | undefined> => undefined,
  write: async (): Promise<void> => {},
  // Browsers offer locks only over HTTPS and on localhost.
  exclusively: async <Result>(refresh: () => Promise<Result>): Promise<Result> =>
    window.isSecureContext ? navigator.locks.request('refresh', refresh) : refresh(),
};
