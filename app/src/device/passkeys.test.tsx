import { phoneRedirectUri } from '@bpc/protocol';
import { openAuthSessionAsync } from 'expo-web-browser';
import { passkeyMaker } from './passkeys';

jest.mock('expo-web-browser');

test('a phone hands its ticket to the server’s page, and does not spend it itself', async () => {
  const step = jest.fn(async () => {});
  await passkeyMaker.make({ url: 'https://chat.example.com/auth/passkeys/new#ticket', start: step, finish: step });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://chat.example.com/auth/passkeys/new?app=phone#ticket',
    phoneRedirectUri,
    { preferEphemeralSession: true },
  );
  expect(step).not.toHaveBeenCalled();
});
