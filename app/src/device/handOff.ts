import { appScheme, phoneRedirectUri } from '@bpc/protocol';
import { AuthRequest } from 'expo-auth-session';
import type { HandOff } from '@/utils/signInGrant';

/** The system's browser sheet, over an app that keeps running. */
export const handOff: HandOff = {
  async open(addressFor) {
    const request = new AuthRequest({ clientId: appScheme, redirectUri: phoneRedirectUri, usePKCE: true });
    const { codeChallenge } = await request.getAuthRequestConfigAsync();
    const url = await addressFor({ redirectUri: phoneRedirectUri, codeChallenge, state: request.state });
    const result = await request.promptAsync({ authorizationEndpoint: url }, { url, preferEphemeralSession: true });
    const code = result.type === 'success' && result.params.code;
    return code ? { code, codeVerifier: request.codeVerifier } : undefined;
  },
  resume: () => undefined,
};
