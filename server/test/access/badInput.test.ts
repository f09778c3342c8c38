import type { Route } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { nameOf, type Row } from './table';
import { createWorld } from './world';

const rows = Object.values(import.meta.glob<Row[]>('./rows/*.ts', { eager: true, import: 'rows' })).flat();
const oddValues = [null, '', 'a\0b', '\uD800', -1, 2 ** 53, 1.5, [[]], { toString: 1 }, '9999-12-31T23:59:59-12:00'];

/** The input with each of its parts, in turn, swapped for each odd value. */
function spoil(input: unknown): unknown[] {
  if (typeof input !== 'object' || input === null) return oddValues;
  const inside = Object.entries(input).flatMap(([key, part]) =>
    spoil(part).map((odd) => Object.assign(structuredClone(input), { [key]: odd })),
  );
  return [...oddValues, ...inside];
}

test('no odd value in any field of any request or event makes the server fail', async () => {
  const server = await startTestServer();
  const world = await createWorld(server);
  const socket = await world.owner.connect();
  const failures: unknown[] = [];
  for (const row of rows) {
    if ('event' in row) {
      for (const payload of spoil(row.payload(world))) {
        if ((await socket.send(row.event, payload)).error?.code === 'internal') failures.push([nameOf(row), payload]);
      }
      continue;
    }
    const input = row.input?.(world) ?? {};
    const bodies = input.body ? spoil(input.body).map((body) => ({ ...input, body })) : [];
    const addresses = (['params', 'query'] as const).flatMap((part) =>
      Object.keys(input[part] ?? {}).flatMap((key) =>
        ['a\0b', '-1', '1e99'].map((odd) => ({ ...input, [part]: { ...input[part], [key]: odd } })),
      ),
    );
    for (const odd of [...bodies, ...addresses]) {
      if ((await world.owner.attempt(row.route as Route, odd)).status >= 500) failures.push([nameOf(row), odd]);
    }
  }
  expect(failures).toEqual([]);
  expect((await world.owner.request('GET', '/me')).status).toBe(200);
}, 600_000);
