/** The browser holds the refresh token itself, as an HttpOnly cookie that all tabs share. */
export const tokenVault = {
  read: (): Promise<string | undefined> => Promise.resolve(undefined),
  write: (): Promise<void> => Promise.resolve(),
};
