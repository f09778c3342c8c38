import { routes } from '@bpc/protocol';
import { systemClock, type Clock } from '../../../server/src/platform/clock';
import { codeFor } from '../../../server/test/accounts/signInSteps';
import { TestClient, TestPerson } from '../../../server/test/support/testClient';

/** Goes through the sign-in page, as a person does. */
export async function signInWithPassword(url: string, email: string, password: string, clock: Clock = systemClock) {
  const anonymous = new TestClient(url);
  const code = await codeFor({ url, anonymous }, { email }, password);
  return new TestPerson(url, clock, email, await anonymous.call(routes.issueTokens, { body: { code } }));
}
