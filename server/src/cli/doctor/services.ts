import { JanusSession } from '../../features/meetings/janus/session';
import { systemClock } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { createLog } from '../../platform/log';
import { createMailTransport } from '../../platform/mail';
import { Apns } from '../../platform/push/apns';
import { Fcm } from '../../platform/push/fcm';
import { broken, inTime, off, ok, reasonOf, type Verdict } from './finding';

export async function checkMail({ mail }: Config): Promise<Verdict> {
  if (!mail) return off('Invitations and resets are links that you pass on. Set SMTP_URL to mail them.');
  const transport = await createMailTransport(mail);
  try {
    await inTime(transport.verify());
    return ok(`The mail server ${new URL(mail.url).username ? 'took the password' : 'answers'}. Nothing was sent.`);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EAUTH') return broken('The mail server refused the user or password: check SMTP_URL.');
    const reason = code === 'ETLS' ? 'it offers no TLS to protect the password' : reasonOf(error);
    return broken(`Mail cannot be sent, as ${reason}: check SMTP_URL (smtps:// for port 465, smtp:// for 587).`);
  } finally {
    transport.close();
  }
}

export function checkApns({ apns }: Config): Verdict {
  if (!apns) return off('Your own iOS build gets push once you set APNS_KEY_FILE.');
  new Apns(apns, systemClock).close();
  return ok('The key can sign. Only a real push shows whether Apple takes it.');
}

export function checkFcm({ fcm }: Config): Verdict {
  if (!fcm) return off('Your own Android build gets push once you set FCM_KEY_FILE.');
  void new Fcm(fcm, systemClock);
  return ok('The key can sign. Only a real push shows whether Google takes it.');
}

export async function checkJanus({ janus }: Config): Promise<Verdict> {
  if (!janus) return off('Meetings go straight between devices, which suits small ones. Set JANUS_URL for more.');
  const session = new JanusSession(janus, { clock: systemClock, log: createLog('silent') });
  try {
    await inTime(session.attach());
    return ok('It takes the secret, and has the VideoRoom plugin.');
  } catch (error) {
    return (error as Error).message.includes('refused')
      ? broken('Janus refused: set JANUS_SECRET to its api_secret, and leave its VideoRoom plugin on.')
      : broken('Janus does not answer: check JANUS_URL, and that its WebSocket transport is on.');
  } finally {
    session.stop();
  }
}
