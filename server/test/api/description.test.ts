import { readFileSync } from 'node:fs';
import { organisationEvents, roomEvents, type Route, routes } from '@bpc/protocol';
import { describeApi } from '@bpc/protocol/openapi';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { expectDescribedAnswer, operationOf } from './conformance';

test('anyone can fetch a valid OpenAPI 3.1 description', async () => {
  const { anonymous } = await startTestServer();
  const { status, body } = await anonymous.request('GET', '/openapi.json');
  expect(status).toBe(200);
  const validator = new Validator();
  expect(await validator.validate(body)).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
  expect(Object.keys(body.webhooks).sort()).toEqual([...organisationEvents, ...roomEvents, 'test'].sort());
});

test('it has every route, with a tag, its conditions and its path parameters', () => {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const operation = operationOf(route);
    expect(operation, name).toMatchObject({ operationId: name, tags: [expect.any(String)] });
    expect(operation['x-feature'], name).toBe(route.feature);
    expect(operation.security.length === 0 || 'refreshCookie' in operation.security.at(-1), name).toBe(
      route.access === 'public',
    );
    const inPath = operation.parameters.filter((parameter: { in: string }) => parameter.in === 'path');
    expect(inPath.map(({ name }: { name: string }) => `:${name}`).sort(), name).toEqual(
      (route.path.match(/:\w+/g) ?? []).sort(),
    );
  }
});

test('it tells required from optional, and uploads from JSON', () => {
  expect(operationOf(routes.search).parameters).toMatchObject([
    { name: 'q', required: true },
    { name: 'before', required: false },
    { name: 'limit', required: false, schema: { minimum: 1, maximum: 200 } },
    { name: 'timeZone', required: false },
  ]);
  expect(operationOf(routes.saveMessage).requestBody.required).toBe(false);
  expect(operationOf(routes.uploadAttachment).requestBody.content).toHaveProperty('multipart/form-data');
  expect(operationOf(routes.createApiToken).security).toEqual([{ accessToken: [] }]);
});

test('an answer with a wrong, missing or undeclared field does not pass as described', async () => {
  const server = await startTestServer();
  const me = await (await server.addPerson(await server.createOrg(), 'Ana')).call(routes.getMe);
  expectDescribedAnswer(routes.getMe, 200, me);
  for (const change of [{ plan: 'gold' }, { name: undefined }, { passwordHash: 'x' }]) {
    const spoilt = JSON.parse(JSON.stringify({ ...me, organisation: { ...me.organisation, ...change } }));
    expect(() => expectDescribedAnswer(routes.getMe, 200, spoilt)).toThrow();
  }
});

test("the guide's tables name every socket event, and no other", () => {
  const guide = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const namesUnder = (heading: string) => {
    const section = guide.split(`### ${heading}\n`)[1].split('\n#')[0];
    return [...section.matchAll(/^\| `([^`]+)`/gm)].map(([, name]) => name).sort();
  };
  const { '/': main, '/meeting': meeting } = describeApi('cookie')['x-socket-io'];
  expect(namesUnder('To the server')).toEqual(Object.keys(main.toServer).sort());
  expect(namesUnder('From the server')).toEqual(Object.keys(main.toClient).sort());
  expect(namesUnder('To the meeting room')).toEqual(Object.keys(meeting.toServer).sort());
  expect(namesUnder('From the meeting room')).toEqual(Object.keys(meeting.toClient).sort());
});
