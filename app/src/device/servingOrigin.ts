/** The server that the app came from. A phone has none, so it asks on sign-in. */
export const servingOrigin: string | undefined = undefined;
