import { phoneRedirectUri } from '@bpc/protocol';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows one of the server's own pages in the system's browser sheet, until it leads back or is closed. */
export async function visitServerPage(url: string): Promise<void> {
  const address = new URL(url);
  address.searchParams.set('app', 'phone');
  await openAuthSessionAsync(address.href, phoneRedirectUri, { preferEphemeralSession: true });
}
