// What the company said: first a day that everyone has read, then the last hour.
import { type CreatedWebhook, routes, writeReference } from '@bpc/protocol';
import { drawCounter, writePdf } from './files';
import type { Conversations } from './rooms';
import type { DemoPerson, Stage } from './stage';

const at = ({ id }: DemoPerson): string => writeReference({ kind: 'person_mention', id });

export interface EarlierChat {
  messages: Record<'pinned' | 'saved' | 'thread' | 'picture' | 'edited' | 'deleted', string>;
  files: Record<'picture' | 'quote' | 'cutList', string>;
}

async function setTheScene({ people, pass }: Stage, rooms: Conversations): Promise<void> {
  const { maya, theo, ines, kwame, hana, omar, ruth } = people;
  await ines.say(rooms.fair, 'The stand is packed away. We came home with eleven enquiries and no stools.');
  await maya.say(rooms.fair, 'Best year yet. Closing this room until the next one.');
  await maya.call(routes.updateRoom, { params: { id: rooms.fair }, body: { archived: true } });
  await pass(20);
  const news = await maya.say(
    rooms.announcements,
    `**The new dust extractor arrives on Friday.**\n\n- The machine room is closed until noon\n- Park on the street, since the lorry needs the yard\n- ${at(theo)} will show everyone the new switches`,
  );
  for (const person of [theo, omar, ruth]) await person.react(news, '🎉');
  await pass(15);
  const welcome = await maya.say(rooms.general, `Please welcome ${at(ruth)}, who starts her apprenticeship today.`);
  for (const person of [theo, ines, kwame, hana]) await person.react(welcome, '👋');
  await pass(4);
  await ruth.say(rooms.general, 'Thank you! I have found the kettle and the first-aid box, in that order.');
  await omar.say(rooms.lunch, 'Falafel from the corner today. Who is in?');
  await kwame.say(rooms.lunch, 'One with extra pickles, please.');
  await hana.say(rooms.finances, 'Larkspur paid their deposit: **$4,200**. The rest is due when we hand over.');
  await pass(30);
}

export async function tellEarlierChat(stage: Stage, rooms: Conversations): Promise<EarlierChat> {
  const { maya, theo, ines, kwame, omar, ruth } = stage.people;
  await setTheScene(stage, rooms);

  const prices = ['Oak counter, 3.4 m: $6,300', 'Wall shelves: $1,350', 'Fitting: $750', 'Total: $8,400'];
  const quote = await maya.upload('Quote 1042.pdf', await writePdf('Quote 1042: Larkspur Café', prices));
  const pinned = await maya.say(
    rooms.larkspur,
    'They signed! The plan:\n\n1. Drawings agreed **this week**\n2. Build and oil next week\n3. Fit on site, *before 7 am*, through the side door',
    { attachmentIds: [quote.id] },
  );
  await maya.call(routes.pinMessage, { params: { id: pinned.id } });
  for (const person of [theo, ines, kwame]) await person.react(pinned, '🙌');
  await stage.pass(95);

  const drawing = await ines.upload('Counter, front view.png', await drawCounter());
  const picture = await ines.say(rooms.larkspur, 'Second go at the front, with narrower slats.', {
    attachmentIds: [drawing.id],
  });
  await maya.react(picture, '😍');
  await stage.pass(6);
  const thread = await theo.say(rooms.larkspur, 'Will a 3.4 m top go through that side door in one piece?');
  await stage.pass(3);
  await kwame.reply(thread, 'The door will take it. The corner behind it will not.');
  await ines.reply(thread, 'Then we join it under the coffee machine, where nobody will see.');
  await omar.react(await maya.reply(thread, 'Two pieces it is.'), '👍');
  await stage.pass(40);

  const parts = 'Part,Count,Length,Width\nTop,2,1700,720\nSlat,56,900,38\nShelf,4,1200,260\n';
  const cutList = await theo.upload('Cut list.csv', parts);
  await theo.say(rooms.workshop, `Cut list for ${writeReference({ kind: 'room_link', id: rooms.larkspur })}.`, {
    attachmentIds: [cutList.id],
  });
  const saved = await omar.say(
    rooms.workshop,
    'The finish that they chose, so that it is written down somewhere:\n\n```\nSand 120, 180, 240\nHardwax oil, matt, 2 coats\n24 hours between coats\n```',
  );
  await maya.call(routes.saveMessage, { params: { id: saved.id }, body: { remindAt: stage.inDays(4) } });
  const edited = await ruth.say(rooms.workshop, 'We are down to two boxes of 180 grit.');
  await ruth.call(routes.editMessage, {
    params: { id: edited.id },
    body: { body: 'We are down to one box of 180 grit.' },
  });
  const deleted = await kwame.say(rooms.workshop, 'Wrong room, sorry.');
  await kwame.call(routes.deleteMessage, { params: { id: deleted.id } });
  await ines.say(rooms.design, 'Do you have ten minutes tomorrow for the library shelves?');
  await maya.say(rooms.design, 'Yes, straight after coffee.');

  await maya.call(routes.updateMembership, { params: { id: rooms.larkspur }, body: { favourite: true } });
  await ines.call(routes.updateMembership, { params: { id: rooms.workshop }, body: { notify: 'mentions' } });
  for (const person of Object.values(stage.people)) await person.call(routes.markAllRead);
  return {
    messages: {
      pinned: pinned.id,
      saved: saved.id,
      thread: thread.id,
      picture: picture.id,
      edited: edited.id,
      deleted: deleted.id,
    },
    files: { picture: drawing.id, quote: quote.id, cutList: cutList.id },
  };
}

export interface RecentChat {
  mention: string;
  scheduled: string;
  /** Its `secret` is the address to post to. */
  webhook: CreatedWebhook;
}

export async function tellRecentChat(
  { server, people, pass, inDays }: Stage,
  rooms: Conversations,
): Promise<RecentChat> {
  const { maya, theo, ines, kwame, omar } = people;
  const webhook = await theo.call(routes.createRoomWebhook, {
    params: { id: rooms.workshop },
    body: { direction: 'incoming', name: 'Timber yard' },
  });
  const delivery = await fetch(server.loopbackUrl + new URL(webhook.secret).pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ text: 'Order *7731* is on its way: 14 boards of white oak.' }),
  });
  if (!delivery.ok) throw new Error(`The webhook answered ${await delivery.text()}`);

  await kwame.say(rooms.group, 'The van is loaded. Omar, are the sample boards dry?');
  await omar.say(rooms.group, 'Dry, and by the door in a blanket.');
  await pass(9);
  const question = await theo.say(rooms.direct, 'The planer knives are nearly done. New set, or one more sharpening?');
  await maya.say(rooms.direct, 'New set. I would rather not find out halfway through the oak.', {
    quoteId: question.id,
  });
  await pass(2);
  await theo.say(rooms.direct, 'Ordered. They come tomorrow.');
  await pass(7);
  await maya.say(rooms.larkspur, 'Nora would like the shelves a little deeper, for the big jars.');
  await pass(3);
  const mention = await ines.say(
    rooms.larkspur,
    `300 mm works with the same brackets. ${at(maya)} shall I redraw them?`,
  );
  await theo.react(mention, '👍');

  await maya.call(routes.saveDraft, {
    params: { id: rooms.general },
    body: { body: 'For the team dinner, how about' },
  });
  const scheduled = await maya.call(routes.scheduleMessage, {
    params: { id: rooms.general },
    body: { body: 'Time sheets to Hana by noon, please.', sendAt: inDays(2) },
  });
  return { mention: mention.id, scheduled: scheduled.id, webhook };
}
