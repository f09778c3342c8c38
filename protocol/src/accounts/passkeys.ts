import * as z from 'zod';
import { idField, idParams, lineField, listOf, textField, timestampField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { passwordAgainSchema } from './routes';

const passkeySchema = z.object({
  id: idField,
  name: z.string(),
  createdAt: timestampField,
  lastUsedAt: timestampField.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

const bytesField = z.base64url().max(8192);
const unreadField: z.ZodType<object, object> = z.object({});

const credentialSchema = z.object({
  id: z.base64url().max(1400),
  rawId: bytesField,
  type: z.literal('public-key'),
  clientExtensionResults: unreadField,
});

/** What is read of WebAuthn's `RegistrationResponseJSON`. */
const newCredentialSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: bytesField, attestationObject: bytesField }),
});
export type NewCredential = z.infer<typeof newCredentialSchema>;

/** What is read of WebAuthn's `AuthenticationResponseJSON`. */
export const passkeyProofSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: bytesField, authenticatorData: bytesField, signature: bytesField }),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;

/** WebAuthn's options as JSON, to be handed to the browser unread. */
const optionsSchema = z.object({ options: z.unknown() });

export const passkeyRoutes = {
  listPasskeys: {
    method: 'GET',
    path: '/passkeys',
    summary: 'My passkeys, and whether they can be used here',
    response: listOf(passkeySchema).extend({ available: z.boolean() }),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/passkeys/:id',
    inPerson: true,
    summary: 'Remove one of my passkeys. Forbidden without my password, unless I have just signed in',
    params: idParams,
    body: passwordAgainSchema.prefault({}),
  },
  issuePasskeyTicket: {
    method: 'POST',
    path: '/passkeys/tickets',
    inPerson: true,
    summary: 'Get leave to add one passkey. Forbidden without my password, unless I have just signed in',
    body: passwordAgainSchema.extend({ name: lineField(limits.nameLength).default('') }),
    /** `url` is a page that does the rest, for the phone app. */
    response: z.object({ ticket: z.string(), url: z.string() }),
  },
  startPasskey: {
    method: 'POST',
    path: '/auth/passkeys/start',
    summary: 'Trade a ticket for the options with which a browser makes a passkey',
    access: 'public',
    body: z.object({ ticket: textField.min(1).max(512) }),
    response: optionsSchema,
  },
  finishPasskey: {
    method: 'POST',
    path: '/auth/passkeys/finish',
    summary: 'Store the passkey that a browser has made',
    access: 'public',
    body: newCredentialSchema,
  },
  challengePasskey: {
    method: 'POST',
    path: '/auth/passkeys/challenge',
    summary: 'Get the options with which the sign-in page asks for a passkey',
    access: 'public',
    response: optionsSchema,
  },
} as const satisfies Record<string, Route>;
