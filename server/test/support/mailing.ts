import { MailServer } from '../../../scripts/testing/mailServer';
import { cleanUp } from './cleanUp';
import { TestClock } from './testClock';
import { startTestServer } from './testServer';

/** A server that sends mail to a real one. `delivered` waits for what is due, and gives what is new since last time. */
export async function startMailingServer(settings: Record<string, string> = {}) {
  const smtp = await MailServer.start();
  cleanUp(() => smtp.stop());
  const clock = new TestClock();
  const server = await startTestServer({
    clock,
    settings: { ...smtp.settings, PUBLIC_URL: 'https://chat.example.com', ...settings },
  });
  async function delivered() {
    await server.running.platform.jobs.settle();
    return smtp.mails.splice(0);
  }
  return { server, clock, smtp, delivered };
}
