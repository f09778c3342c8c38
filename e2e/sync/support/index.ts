import type { TestPerson, TestServer } from '../../../server/test/support';
import { cleanUp } from '../../../server/test/support/cleanUp';
import { Device } from './device';

export { bodies, createRoom, openOffice, page, post, view } from '../../../server/test/messaging/office';
export { type App, rows, until } from './device';

/** The app on a new device of a person's, signed in and up to date. */
export async function appOf(server: TestServer, person: TestPerson) {
  const device = await Device.near(server.url);
  cleanUp(() => device.switchOff());
  const app = await device.launch();
  await app.signIn((await server.addDevice(person)).tokens);
  return app;
}

export function gate() {
  let open!: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}
