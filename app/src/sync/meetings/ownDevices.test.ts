import { expect, test, vi } from 'vitest';
import { OwnDevices } from './ownDevices';

const { prompts, released } = vi.hoisted(() => ({
  prompts: [] as ((stream: object) => void)[],
  released: [] as object[],
}));
vi.mock('@/device/webrtc', () => {
  const open = () => new Promise((allow) => prompts.push(allow));
  return {
    openMicrophone: open,
    openCamera: open,
    openScreen: open,
    releaseStream: (stream: object) => released.push(stream),
  };
});

function allow() {
  const track = new EventTarget();
  const stream = { getTracks: () => [track] };
  prompts.shift()!(stream);
  return { stream, track };
}

test('a camera that is allowed only after leaving is given back at once', async () => {
  const devices = new OwnDevices(() => {});
  const opening = devices.open('camera');
  devices.close();
  const { stream } = allow();
  expect(await opening).toBeUndefined();
  expect(released.at(-1)).toBe(stream);
  expect(devices.tracks).toEqual({});
});

test("a screen that is stopped with the browser's own button is no longer shared", async () => {
  const changed = vi.fn();
  const devices = new OwnDevices(changed);
  const opening = devices.open('screen');
  const { track } = allow();
  await opening;
  expect(devices.tracks.screen).toBe(track);
  track.dispatchEvent(new Event('ended'));
  expect(devices.tracks).toEqual({});
  expect(changed.mock.calls).toEqual([['screen'], ['screen']]);
});
