import { routes } from '@bpc/protocol';
import { Authenticator } from '../../../server/test/accounts/authenticator';
import { password, tokenOf, turnOnSecondFactor } from '../../../server/test/accounts/signInSteps';
import { numbers } from '../../../server/test/calls/phones';
import { startEspoCrm } from '../../../server/test/integrations/standIns';
import { createRoom } from '../../../server/test/messaging/office';
import { fcmGateway } from '../../../server/test/notifications/gateways';
import { startTestServer, TestClock, TestPerson } from '../../../server/test/support';
import { cleanUp } from '../../../server/test/support/cleanUp';
import { startIdentityProvider } from '../../../server/test/support/identityProvider';
import { receive } from '../../../server/test/texts/handsets';
import type { Connected } from '../support/fixture';

const [site, businessNumber, pushToken] = ['https://chat.example.com', '+12025550188', 'instance:release-fixture'];

/** Adds a second organisation, with the records that take another system or a key to make. */
export async function addConnected(settings: Record<string, string>): Promise<Connected> {
  const clock = new TestClock(new Date().toISOString());
  const gateway = await fcmGateway(clock, pushToken);
  const server = await startTestServer({ clock, settings: { ...settings, ...gateway.settings, PUBLIC_URL: site } });
  const { anonymous, running } = server;
  const org = await server.createOrg({ name: 'Harbour' });
  const person = { email: 'ida@harbour.example', displayName: 'Ida', role: 'admin', businessNumber } as const;
  const { inviteUrl } = await running.features.accounts.people.invite(org.id, person);
  const tokens = await anonymous.call(routes.acceptLink, { body: { token: tokenOf(inviteUrl), password } });
  const ida = new TestPerson(server.url, clock, person.email, tokens);

  const passkey = new Authenticator(site);
  const { ticket } = await ida.call(routes.issuePasskeyTicket, { body: { name: 'Laptop', password } });
  const { options } = await anonymous.call(routes.startPasskey, { body: { ticket } });
  await anonymous.call(routes.finishPasskey, { body: passkey.create(options) });
  const { key, recoveryCodes } = await turnOnSecondFactor(ida, clock);

  const provider = await startIdentityProvider((await ida.call(routes.getSso)).redirectUri);
  cleanUp(provider.stop);
  await ida.call(routes.connectSso, { body: provider.connection });
  await ida.call(routes.connectCrm, { body: (await startEspoCrm()).connection });
  await receive(server, 'STOP', numbers.customer, businessNumber);

  const joe = await server.addPerson(org, 'Joe', { email: 'joe@harbour.example' });
  await joe.call(routes.setPushTarget, { body: gateway.target });
  const room = await createRoom(ida, [joe], { name: 'Quay' });
  await running.platform.jobs.settle();
  await server.stop();

  return {
    ...{ site, email: ida.email, password, room, pushToken, issuer: provider.connection.issuer },
    ...{ authenticatorKey: key, recoveryCode: recoveryCodes[0]!, passkey: passkey.saved() },
  };
}
