import { expect, onTestFinished, test } from 'vitest';
import { startRadicale } from '../../scripts/testing/radicale';
import { openDesk } from '../../server/test/integrations/desk';

test('an address book is found, read and followed, and outlasts its server', async () => {
  const [desk, radicale] = [await openDesk(), await startRadicale()];
  onTestFinished(radicale.stop);
  const { connection, origin } = radicale;
  await radicale.put('jörg & co', {
    name: 'Jörg <Weiß>',
    number: '(202) 555-0143 x12',
    company: 'Nord',
    title: 'Chef',
  });
  await radicale.put('sam', { name: 'Sam Lee', number: '+44 (0)20 7946 0018' });
  await radicale.put('nobody', { name: 'No Number', number: '' });

  expect(await desk.refusalOf({ ...connection, password: 'wrong' })).toMatch(/did not accept/);
  expect(await desk.refusalOf({ ...connection, url: `${origin}/office/missing/` })).toMatch(/not an address book/);
  const integration = await desk.connect({ ...connection, url: origin });
  expect(await desk.statusOf(integration)).toMatchObject({ contactCount: 2, settings: { url: connection.url } });
  expect((await desk.lookUp()).matches).toMatchObject([
    { name: 'Jörg <Weiß>', company: 'Nord', title: 'Chef', extension: '12' },
  ]);
  const [sam] = (await desk.lookUp('+442079460018')).matches;

  await desk.pass(15 * 60);
  expect(await desk.statusOf(integration)).toMatchObject({
    contactCount: 2,
    lastSyncAt: desk.clock.now().toISOString(),
  });

  await radicale.remove('jörg & co');
  await radicale.put('sam', { name: 'Sam Park', number: '+442079460018' });
  await desk.pass(15 * 60);
  expect(await desk.nameOf()).toBeNull();
  expect((await desk.lookUp('+442079460018')).matches).toMatchObject([{ id: sam!.id, name: 'Sam Park' }]);

  await radicale.stop();
  expect(await desk.sync(integration)).toMatchObject({ contactCount: 1, error: expect.stringMatching(/connection/) });
  expect(await desk.nameOf('+442079460018')).toBe('Sam Park');
});
