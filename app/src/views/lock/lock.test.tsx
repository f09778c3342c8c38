import '../../../test/network';
import { routes } from '@bpc/protocol';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { Transport } from '@/api/transport';
import { notifier } from '@/device/notifications/notifier';
import { storage } from '@/device/storage';
import { tokenVault } from '@/device/tokenVault';
import { confirm } from '@/stores/confirmStore';
import { useLock } from '@/stores/lockStore';
import { showMeetingRoom } from '@/stores/meetingRoomStore';
import { session } from '@/sync/session';
import { notify } from '@/utils/notify';
import { ServerProcess } from '../../../../scripts/serverProcess';
import { App } from '../../../App';

// This finds the project through `import.meta`, which Jest does not have.
jest.mock('../../../../scripts/commands', () => ({ root: `${__dirname}/../../../..` }));

configure({ asyncUtilTimeout: 20_000 });

const phone = jest.mocked(LocalAuthentication);
const answer = (success: boolean) =>
  phone.authenticateAsync.mockResolvedValue(success ? { success } : { success, error: 'user_cancel' });
const user = userEvent.setup();
const press = async (name: string | RegExp, role = 'button') => user.press(await screen.findByRole(role, { name }));
const hidden = { includeHiddenElements: true };

const watchers = new Set<(state: AppStateStatus) => void>();
function become(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => watchers.forEach((watcher) => watcher(state)));
  // The server's events arrive when they will, so they cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

const realNow = Date.now;
let skewMs = 0;
function stayAway(ms: number) {
  become('background');
  skewMs += ms;
  become('active');
}

let server: ServerProcess;
beforeAll(async () => {
  server = await ServerProcess.launch();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skewMs);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => void watchers.delete(watcher) };
  });
});
afterEach(() => session.signOut());
afterAll(() => server.dispose());

/** Ana is signed in on the phone, and Ben is her administrator. */
async function openApp() {
  const { id: orgId } = await server.cli(
    'org',
    'create',
    '--name',
    'Northgate',
    '--plan',
    'premium',
    '--country',
    'US',
  );
  const transport = new Transport(server.loopbackUrl);
  async function join(name: string, ...more: string[]) {
    const email = `${crypto.randomUUID()}@example.com`;
    const { id, inviteUrl } = await server.cli(
      'user',
      'add',
      '--org',
      orgId!,
      '--name',
      name,
      '--email',
      email,
      ...more,
    );
    const device = { platform: 'ios', name: 'Test' } as const;
    const body = { token: inviteUrl!.split('/').at(-1)!, password: 'a long enough passphrase', device };
    return { id: id!, tokens: await transport.send(routes.acceptLink, { body }) };
  }
  const [ana, admin] = await Promise.all([join('Ana Silva'), join('Ben Okafor', '--admin')]);
  const ben = ((route, input) => transport.send(route, input, admin.tokens.accessToken)) as Transport['send'];
  await ben(routes.createConversation, { body: { kind: 'room', name: 'Dispatch', memberIds: [ana.id] } });
  phone.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel.SECRET);
  become('active');
  await session.begin(server.url, ana.tokens);
  render(<App />);
  await screen.findByText('Dispatch');
  await waitFor(() => expect(session.store.getState().workspace!.engine.link.online).toBe(true));
  return { ana, ben };
}

test('my own lock hides the app while away, locks after a minute and at the start, and covers sheets and toasts', async () => {
  await openApp();
  await press(/Settings/);
  answer(false);
  await press(/App lock/, 'switch');
  expect(useLock.getState().chosen).toBe(false);
  answer(true);
  await press(/App lock/, 'switch');
  const { preventScreenCaptureAsync: onAndroid, enableAppSwitcherProtectionAsync: onIos } = ScreenCapture;
  await waitFor(() => expect(Platform.OS === 'ios' ? onIos : onAndroid).toHaveBeenCalled());

  answer(false);
  void confirm({ title: 'Leave Dispatch?', confirmLabel: 'Leave' });
  await screen.findByText('Leave Dispatch?');
  become('inactive');
  expect([screen.queryByText('Leave Dispatch?'), screen.queryByText('Ana Silva')]).toEqual([null, null]);
  stayAway(5_000);
  screen.getByText('Leave Dispatch?');

  phone.authenticateAsync.mockClear();
  stayAway(60_000);
  await screen.findByText('Work is locked');
  act(() => notify('Ben Okafor wrote'));
  // The system's prompt takes the app out of front, and must not start another.
  become('inactive');
  become('active');
  await waitFor(() => expect(phone.authenticateAsync).toHaveBeenCalledTimes(1));
  for (const text of ['Leave Dispatch?', 'Ana Silva', 'Ben Okafor wrote']) expect(screen.queryByText(text)).toBeNull();
  screen.getByText('Leave Dispatch?', hidden);
  answer(true);
  await press('Unlock');
  await press('Cancel');

  answer(false);
  stayAway(-30_000);
  await screen.findByText('Work is locked');

  screen.unmount();
  useLock.setState(useLock.getInitialState());
  render(<App />);
  await screen.findByText('Work is locked');
  act(() => void confirm({ title: 'Opened late', confirmLabel: 'Yes' }));
  expect(screen.queryByText('Opened late', hidden)).toBeNull();
  expect(screen.queryByText('Dispatch')).toBeNull();
  answer(true);
  await press('Unlock');
  await screen.findByText('Opened late');
});

test('a required lock comes at once, lets calls through, and tells a phone with no code what to do', async () => {
  const { ana, ben } = await openApp();
  answer(false);
  await ben(routes.requireAppLock, { body: { required: true } });
  await screen.findByText('Work is locked');

  const microphone = { stop: jest.fn() };
  const tracks = () => [microphone];
  jest
    .mocked(mediaDevices.getUserMedia)
    .mockResolvedValue({ getTracks: tracks, getAudioTracks: tracks, release() {} } as never);
  const connection = {
    addEventListener() {},
    addTransceiver() {},
    getTransceivers: () => [],
    close() {},
    createOffer: () => new Promise(() => {}),
  };
  jest.mocked(RTCPeerConnection).mockImplementation(() => connection as never);
  const states = async () => (await ben(routes.summariseCalls, undefined)).live.map(({ state }) => state);
  await ben(routes.placeCall, { body: { to: ana.id } });
  await screen.findByText('Work call');
  screen.getByText('Ben Okafor');
  await press('Accept');
  await waitFor(async () => expect(await states()).toEqual(['active']));
  expect([screen.queryByText('Dispatch'), screen.queryByText('Transfer', hidden)]).toEqual([null, null]);
  await press('End call');
  await waitFor(async () => expect(await states()).toEqual([]));

  phone.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel.NONE);
  await press('Unlock');
  await screen.findByText('This phone needs a code');
  expect(screen.queryByText('Dispatch')).toBeNull();

  const leftover = new File(Paths.cache, 'Quote 1042.pdf');
  leftover.write('bytes');
  await notifier.show({ type: 'alert', tag: 'one', title: 'Ben Okafor', body: '', sound: false, badge: 1 });
  await press('Sign out');
  await press('Sign out and remove');
  await screen.findByLabelText('Work email');
  await waitFor(async () => expect(await tokenVault.read()).toBeUndefined());
  expect((await storage.keys()).filter((key) => key !== 'theme')).toEqual(['session']);
  expect([leftover.exists, await Notifications.getPresentedNotificationsAsync()]).toEqual([false, []]);
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
  expect(useLock.getState()).toMatchObject({ locked: false, required: false });
});

test('a meeting goes on unseen under the lock, and can be left from there', async () => {
  const { ana, ben } = await openApp();
  const track = { stop: jest.fn(), addEventListener() {} };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue({ getTracks: () => [track], release() {} } as never);
  const { id } = await ben(routes.createMeeting, { body: { title: 'Quote review', inviteeIds: [ana.id] } });
  act(() => showMeetingRoom(id));
  await screen.findByText('Nobody else is here yet.');
  expect(screen.queryAllByRole('switch', { name: 'Share screen' })).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  answer(false);
  await ben(routes.requireAppLock, { body: { required: true } });
  await screen.findByText(/You are still in a meeting/);
  expect(screen.queryByText('Nobody else is here yet.', hidden)).toBeNull();
  expect(track.stop).not.toHaveBeenCalled();
  await press('Leave meeting');
  await waitFor(() => expect(track.stop).toHaveBeenCalledTimes(2));
});
