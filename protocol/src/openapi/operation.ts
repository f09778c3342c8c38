import type * as z from 'zod';
import { type ErrorCode, errorStatus } from '../errors';
import type { Route } from '../route';
import { type Components, errorSchema } from './components';

export const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

/** One shared answer for each status of an error, naming the codes that it carries. */
export function describeErrors(components: Components): Record<string, object> {
  const codes = Object.keys(errorStatus) as ErrorCode[];
  const answers = [...new Set(Object.values(errorStatus))].map((status): [string, object] => {
    const carried = codes.filter((code) => errorStatus[code] === status).map((code) => `\`${code}\``);
    const canWait = status === errorStatus.rate_limited || status === errorStatus.unavailable;
    const headers = { 'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } } };
    const content = json(components.convert(errorSchema, 'output'));
    return [`Error${status}`, { description: carried.join(', '), ...(canWait && { headers }), ...content }];
  });
  return Object.fromEntries(answers);
}

const errorAnswers = Object.fromEntries(
  Object.values(errorStatus).map((status) => [status, { $ref: `#/components/responses/Error${status}` }]),
);

function parametersOf(components: Components, place: 'path' | 'query', fields: z.ZodType | undefined): object[] {
  return Object.entries<z.ZodType>((fields as z.ZodObject | undefined)?.shape ?? {}).map(([name, field]) => {
    // All arrive as text, so what each is read as says more.
    const schema = components.convert(field, 'output');
    const required = place === 'path' || !field.safeParse(undefined).success;
    return { name, in: place, required, schema, ...(schema.type === 'array' && { explode: false }) };
  });
}

function bodyOf(components: Components, { body, multipart }: Route): object | undefined {
  if (body) return { required: !body.safeParse(undefined).success, ...json(components.convert(body, 'input')) };
  if (!multipart) return undefined;
  const file = { type: 'string', format: 'binary', contentMediaType: 'application/octet-stream' };
  const schema = { type: 'object', properties: { file }, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function answersOf(components: Components, { response, bytes }: Route): object {
  if (response) return { 200: { description: 'Done', ...json(components.convert(response, 'output')) } };
  if (!bytes) return { 204: { description: 'Done' } };
  const content = { '*/*': {} };
  return {
    200: { description: 'The file', content },
    206: { description: 'The part that `Range` asked for, of a file that says `Accept-Ranges`', content },
    416: { description: 'The range is outside the file' },
  };
}

function securityOf({ access, inPerson }: Route): object[] {
  if (access === 'public') return [];
  return access === 'admin' || inPerson ? [{ accessToken: [] }] : [{ accessToken: [] }, { apiToken: [] }];
}

function conditionsOf({ access, feature, withoutPlan }: Route): string | undefined {
  const conditions = [
    access === 'admin' && 'For administrators.',
    feature && `The organisation's \`features\` must include \`${feature}\`.`,
    withoutPlan && 'It answers even with no active plan.',
  ];
  return conditions.filter(Boolean).join(' ') || undefined;
}

export function describeOperation(components: Components, route: Route): object {
  return {
    summary: route.summary,
    description: conditionsOf(route),
    'x-access': route.access ?? 'member',
    'x-feature': route.feature,
    security: securityOf(route),
    parameters: [...parametersOf(components, 'path', route.params), ...parametersOf(components, 'query', route.query)],
    requestBody: bodyOf(components, route),
    responses: { ...answersOf(components, route), ...errorAnswers },
  };
}
