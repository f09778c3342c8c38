// The outside world: contacts, and what they did on the simulated line.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { playChimes, writePdf } from './files';
import { mainNumber } from './people';
import { type Stage, until } from './stage';

export const outsideNumbers = {
  nora: '+12025550143',
  felix: '+12025550144',
  yard: '+12025550151',
  library: '+12025550162',
  architect: '+12025550170',
  spam: '+12025550188',
};

export type Contacts = Record<Exclude<keyof typeof outsideNumbers, 'spam'>, string>;

export async function addContacts({ people: { maya } }: Stage, roomId: string): Promise<Contacts> {
  const add = async (key: keyof Contacts, name: string, title: string, company: string): Promise<string> => {
    const numbers = [{ number: outsideNumbers[key], label: 'Work' }];
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    return (await maya.call(routes.createContact, { body: { name, title, company, email, numbers } })).id;
  };
  const contacts = {
    nora: await add('nora', 'Nora Whitfield', 'Owner', 'Larkspur Café'),
    felix: await add('felix', 'Felix Amado', 'Site manager', 'Larkspur Café'),
    yard: await add('yard', 'Gus Petrakis', 'Sales', 'Northbank Timber'),
    library: await add('library', 'Leila Farouk', 'Head librarian', 'Eastgate Library'),
    architect: await add('architect', 'Jonas Meier', 'Architect', 'Meier Studio'),
  };
  const link = await maya.call(routes.linkCustomer, {
    params: { id: roomId },
    body: { contactId: contacts.nora, scope: 'company' },
  });
  await maya.call(routes.shareCalls, { params: { id: link.id }, body: { on: true } });
  await maya.call(routes.addSpam, { body: { number: outsideNumbers.spam, note: 'Sells van warranties' } });
  return contacts;
}

export const voicemailWords =
  'Hello Maya, it is Leila at Eastgate Library. Could you send me a price for the reading room shelves? Thank you.';

export type Calls = Record<'answered' | 'missed' | 'voicemail' | 'spam' | 'colleague', string>;

export async function tellCalls({ server, people, folder, pass }: Stage, roomId: string): Promise<Calls> {
  const { maya, theo } = people;
  const ring = async (from: string, to: string, ...options: string[]): Promise<{ params: { id: string } }> => {
    await server.cli('carrier', 'ring', '--from', from, '--to', to, ...options);
    const { items } = await maya.call(routes.listCalls);
    return { params: { id: items.find(({ remoteNumber }) => remoteNumber === from)!.id } };
  };

  const spam = await ring(outsideNumbers.spam, mainNumber);
  await maya.call(routes.declineCall, spam);
  await pass(12);

  const answered = await ring(outsideNumbers.nora, maya.number);
  await maya.call(routes.acceptCall, answered);
  await pass(0.3);
  await maya.call(routes.endCall, answered);
  const text = 'Opening day is fixed. She asks for deeper shelves, and a socket at the till end.';
  await maya.call(routes.saveCallNote, { ...answered, body: { text } });
  await maya.call(routes.shareCallNote, { ...answered, body: { conversationId: roomId, text } });
  await pass(5);

  const colleague = await maya.call(routes.placeCall, { body: { to: theo.id } });
  const [ringing] = (await theo.call(routes.summariseCalls)).live;
  await theo.call(routes.acceptCall, { params: { id: ringing!.id } });
  await pass(0.2);
  await maya.call(routes.endCall, { params: { id: colleague.id } });
  await pass(18);

  const chimes = join(folder, 'voicemail.wav');
  await writeFile(chimes, playChimes());
  const voicemail = await ring(outsideNumbers.library, maya.number, '--voicemail', chimes);
  await maya.call(routes.declineCall, voicemail);
  await until('a voicemail', async () => (await maya.call(routes.getCall, voicemail)).voicemail?.state === 'ready');
  await pass(9);

  const missed = await ring(outsideNumbers.architect, mainNumber, '--hang-up-after', '0.01');
  await until('a missed call', async () => (await maya.call(routes.getCall, missed)).state === 'missed');
  return {
    answered: answered.params.id,
    missed: missed.params.id,
    voicemail: voicemail.params.id,
    spam: spam.params.id,
    colleague: colleague.id,
  };
}

export type EachWay = Record<'sent' | 'received', string>;

/** What was sent is still on its way: see `untilDelivered`. */
export async function tellTextsAndFaxes(stage: Stage): Promise<Record<'texts' | 'faxes', EachWay>> {
  const { server, folder, people } = stage;
  const { maya } = people;
  const { felix, yard } = outsideNumbers;
  const order = await maya.upload('Order 7731.pdf', await writePdf('Order 7731', ['14 boards of white oak, 27 mm']));
  const sentFax = await maya.call(routes.sendFax, {
    body: { to: yard, attachmentId: order.id, cover: 'Please deliver to the yard gate.' },
  });
  const sentText = await maya.call(routes.sendText, {
    body: { to: felix, body: 'Hello Felix, may Kwame come by to measure the back wall?' },
  });
  await stage.pass(6);

  const confirmation = join(folder, 'confirmation.pdf');
  await writeFile(confirmation, await writePdf('Northbank Timber', ['Order 7731 is confirmed.', 'Total: $1,184']));
  const [text, fax] = await Promise.all([
    server.cli('carrier', 'text', '--from', felix, '--to', maya.number, '--body', 'Of course. The side door is open.'),
    server.cli('carrier', 'fax', '--from', yard, '--to', maya.number, confirmation),
  ]);
  return { texts: { sent: sentText.id, received: text.id! }, faxes: { sent: sentFax.id, received: fax.id! } };
}

export async function untilDelivered({ people: { maya } }: Stage): Promise<void> {
  await until('a text and a fax to arrive', async () => {
    const all = [...(await maya.call(routes.listTexts)).items, ...(await maya.call(routes.listFaxes)).items];
    return all.every(({ status }) => status === 'delivered' || status === 'received');
  });
}
