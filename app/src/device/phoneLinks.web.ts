/** Asks the browser to open `tel:` links in the dialpad, as the manifest does for the installed app. */
export const claimPhoneLinks: (() => void) | undefined =
  'registerProtocolHandler' in navigator
    ? () => navigator.registerProtocolHandler('tel', '/app/calls/dial?tel=%s')
    : undefined;
