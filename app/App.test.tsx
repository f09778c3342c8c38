import './test/network';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { routes } from '@bpc/protocol';
import { configure, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { Transport } from '@/api/transport';
import { useSpokenActions } from '@/device/messageRows';
import { session } from '@/sync/session';
import { ServerProcess } from '../scripts/serverProcess';
import { App } from './App';

// This finds the project through `import.meta`, which Jest does not have.
jest.mock('../scripts/commands', () => ({ root: `${__dirname}/..` }));
jest.mock('expo-web-browser');

configure({ asyncUtilTimeout: 20_000 });

const password = 'a long enough passphrase';
let server: ServerProcess;

beforeAll(async () => {
  server = await ServerProcess.launch();
});
afterAll(async () => {
  await session.store.getState().workspace?.close(true);
  await server.dispose();
});

async function join(orgId: string, name: string, email: string) {
  const { inviteUrl } = await server.cli('user', 'add', '--org', orgId, '--name', name, '--email', email);
  const body = { token: inviteUrl!.split('/').at(-1)!, password, device: { platform: 'api', name: 'Test' } } as const;
  const { accessToken } = await new Transport(server.loopbackUrl).send(routes.acceptLink, { body });
  return accessToken;
}

/** What the person does in the system's browser: submit the password page, and be sent back to the app. */
async function submitPasswordPage(address: string) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const posting = request(address, { method: 'POST', headers }).end(`password=${encodeURIComponent(password)}`);
  const [answer] = (await once(posting, 'response')) as [IncomingMessage];
  return { type: 'success', url: answer.resume().headers.location! } as const;
}

const isTouchable = (part: typeof screen.root | null): boolean =>
  !part || (part.props.pointerEvents !== 'none' && isTouchable(part.parent));

test('sign in, create a room, talk, be called, and send what was written offline', async () => {
  const org = await server.cli('org', 'create', '--name', 'Northgate Joinery', '--plan', 'premium', '--country', 'US');
  await join(org.id!, 'Ana Silva', 'ana@example.com');
  const bensToken = await join(org.id!, 'Ben Okafor', 'ben@example.com');
  const transport = new Transport(server.loopbackUrl);
  jest.mocked(openAuthSessionAsync).mockImplementation(submitPasswordPage);
  const user = userEvent.setup();
  const press = async (name: string | RegExp, role = 'button') => user.press(await screen.findByRole(role, { name }));
  const enter = async (label: string, text: string) => user.paste(await screen.findByLabelText(label), text);

  // The server's events arrive when they will, so they cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App />);
  await enter('Server address', server.url);
  await enter('Work email', 'ana@example.com');
  await press('Continue');
  await screen.findByText('No conversations yet – start one.');

  await press('New');
  await press(/Create a room/);
  await enter('Room name', 'Dispatch');
  await press(/Add people/);
  await press(/^Ben Okafor/, 'checkbox');
  await press('Done');
  await press('Create room');
  // Nothing is laid out here, and the list draws no rows until it knows its size.
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByLabelText('Message history'), 'layout', { nativeEvent: { layout } });
  await enter('Message', 'Where is van 2?');
  await press('Send');

  const [room] = (await transport.send(routes.listConversations, undefined, bensToken)).items;
  expect(room).toMatchObject({ name: 'Dispatch', memberCount: 2 });
  const params = { id: room!.id };
  const bensView = async () => {
    const { items } = await transport.send(routes.listMessages, { params, query: {} }, bensToken);
    return items.filter(({ kind }) => kind === 'text').map(({ body }) => body);
  };
  await waitFor(async () => expect(await bensView()).toEqual(['Where is van 2?']));
  await transport.send(routes.postMessage, { params, body: { body: 'Back at noon' } }, bensToken);
  await screen.findByText('Back at noon');
  // Nor does it take touches until its rows have been measured.
  const history = screen.getByLabelText('Message history');
  for (const part of history.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    if (part !== history) fireEvent(part, 'layout', { nativeEvent: { layout: { ...layout, height: 60 } } });
  }
  await waitFor(() => expect(isTouchable(screen.getByText('Back at noon'))).toBe(true));
  await user.longPress(screen.getByText('Back at noon'));
  await press('React with 👍');
  await screen.findByLabelText('👍 1: You');
  useSpokenActions.setState(true);
  const spoken = (await screen.findAllByLabelText('Message actions')).at(-1)!;
  fireEvent(spoken, 'accessibilityAction', { nativeEvent: { actionName: 'pin' } });
  await screen.findByText('Pinned by you');

  const to = session.store.getState().workspace!.account.userId;
  await transport.send(routes.placeCall, { body: { to } }, bensToken);
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue({ name: 'SecurityError' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Accept');
  await screen.findByText('Allow microphone in Settings');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Close');
  expect(InCallManager.startRingtone).toHaveBeenCalled();
  await press('Decline');
  await waitFor(async () =>
    expect((await transport.send(routes.summariseCalls, undefined, bensToken)).live).toEqual([]),
  );

  await server.stop();
  await screen.findByText('Offline');
  for (const text of ['Thanks', 'Load it for Harbour Street']) {
    await enter('Message', text);
    await press('Send');
    await screen.findByText(text);
  }
  expect(screen.getAllByLabelText('Sending')).toHaveLength(2);

  await server.start();
  await waitFor(() => expect(screen.queryByLabelText('Sending')).toBeNull());
  expect(await bensView()).toEqual(['Where is van 2?', 'Back at noon', 'Thanks', 'Load it for Harbour Street']);
  await press('Back');
  await screen.findByText('You: Load it for Harbour Street');

  await press(/Settings/);
  await press('Sign out');
  await screen.findByLabelText('Work email');
}, 120_000);
