import assert from 'node:assert/strict';
import type { Route } from '@bpc/protocol';
import { describeApi } from '@bpc/protocol/openapi';
import { Validator } from '@cfworker/json-schema';

/** The description with its objects closed, so that a field which it lacks is a fault too. */
function closedDescription() {
  return JSON.parse(JSON.stringify(describeApi('cookie')), (_, value) =>
    value?.type === 'object' && value.properties ? { additionalProperties: false, ...value } : value,
  );
}

const description = closedDescription();
const validators = new Map<object, Validator>();

function expectToFit(schema: object, value: unknown, name: string) {
  assert(schema, `${name} is not described`);
  const { schemas } = description.components;
  if (!validators.has(schema)) validators.set(schema, new Validator({ ...schema, components: { schemas } }));
  const { errors } = validators.get(schema)!.validate(value);
  const faults = errors.map(({ instanceLocation, error }) => `${instanceLocation}: ${error}`);
  assert(faults.length === 0, `${name} is not as described:\n${faults.join('\n')}`);
}

const jsonOf = (holder: ReturnType<typeof JSON.parse>) => holder?.content?.['application/json']?.schema;

export const operationOf = ({ method, path }: Pick<Route, 'method' | 'path'>) =>
  description.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];

/** Pages for browsers are no part of the API, and pass. */
export function expectDescribedAnswer(route: Pick<Route, 'method' | 'path'>, status: number, body: unknown) {
  const responses = operationOf(route)?.responses;
  if (!responses) return;
  const name = `${route.method} ${route.path} ${status}`;
  assert(status in responses, `${name} is not described`);
  const schema = jsonOf(status >= 400 ? description.components.responses[`Error${status}`] : responses[status]);
  if (schema) expectToFit(schema, body, name);
}

export function expectDescribedEvents(events: { event: string; payload: unknown }[], namespace = '/') {
  const { toClient } = description['x-socket-io'][namespace];
  for (const { event, payload } of events) {
    if (event !== 'disconnect') expectToFit(toClient[event]?.payload, payload, event);
  }
}

export function expectDescribedDelivery(body: { type: string }) {
  expectToFit(jsonOf(description.webhooks[body.type]?.post.requestBody), body, body.type);
}
