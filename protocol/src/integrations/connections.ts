import * as z from 'zod';
import { lineField } from '../fields';

/** Where the caller's number goes in a lookup's address. */
export const numberPlaceholder = /\{(number|digits|national)\}/g;

/** Nobody can put a password before the host, or anything that a number or a record would fill in. */
const webAddress = /^https?:\/\/[^/?#@\\{}\s]+([/?#]|$)/i;

export const isWebAddress = (text: string): boolean => webAddress.test(text) && z.url().safeParse(text).success;

const addressField = lineField(2000).refine(
  isWebAddress,
  'Enter a whole address, such as https://crm.example.com, with no password in it.',
);
const headerValueField = lineField(4000).regex(/^[ -~]*$/, 'Use only plain letters, digits and punctuation.');
const pathsField = lineField(500);

const cardDavSchema = z.object({
  provider: z.literal('carddav'),
  url: addressField,
  username: lineField(200).default(''),
  password: z.string().max(1000, 'Use at most 1000 characters.').default(''),
});

const espoCrmSchema = z.object({
  provider: z.literal('espocrm'),
  url: addressField,
  apiKey: headerValueField.min(1, 'Enter the API key.'),
});

const httpLookupSchema = z
  .object({
    provider: z.literal('http'),
    url: addressField.refine(
      (url) => url.search(numberPlaceholder) >= 0,
      'Put {number}, {digits} or {national} where the caller’s number belongs.',
    ),
    headerName: lineField(100)
      .regex(/^[\w-]*$/, 'Enter only the header’s name, such as Authorization.')
      .refine(
        (name) => !/^(host|connection|upgrade|content-length|transfer-encoding)$/i.test(name),
        'This header cannot be set.',
      )
      .default(''),
    headerValue: headerValueField.default(''),
    resultsPath: pathsField.default(''),
    namePath: pathsField.min(1, 'Enter the path to the name.'),
    companyPath: pathsField.default(''),
    titlePath: pathsField.default(''),
    numberPath: pathsField.default(''),
    link: pathsField
      .refine(
        (link) => isWebAddress(link) || /^[^:/]*$/.test(link),
        'Enter a path, or an address that starts with https://.',
      )
      .default(''),
  })
  .refine(({ headerName, headerValue }) => headerName || !headerValue, {
    path: ['headerName'],
    error: 'Enter the header’s name too.',
  });

/** What it takes to connect a CRM. */
export const crmConnectionSchema = z.discriminatedUnion(
  'provider',
  [cardDavSchema, espoCrmSchema, httpLookupSchema],
  'Choose carddav, espocrm or http.',
);
export type CrmConnection = z.output<typeof crmConnectionSchema>;
export type CrmProvider = CrmConnection['provider'];
export type ConnectionTo<Name extends CrmProvider> = Extract<CrmConnection, { provider: Name }>;
