import * as z from 'zod';
import { lineField } from '../fields';
import type { Route } from '../route';

/** Where an administrator's browser comes back to after trying the provider. */
export const signInSettingsPath = '/app/admin/sign-in';

export const ssoConnectionSchema = z.object({
  issuer: lineField(500).pipe(
    z.url({ protocol: /^https?$/, error: 'Enter an address, such as https://login.example.com.' }),
  ),
  clientId: lineField(500).min(1, 'Enter the client ID.'),
  /** Left empty, the stored one stays, as long as the issuer does. */
  clientSecret: lineField(2000).default(''),
});
export type SsoConnection = z.infer<typeof ssoConnectionSchema>;

const ssoSettingsSchema = z.object({
  /** The address to register with the provider. */
  redirectUri: z.string(),
  provider: z
    .object({
      issuer: z.string(),
      clientId: z.string(),
      /** It is the only way to sign in. */
      required: z.boolean(),
      /** The client secret was lost in a restore under another key, and has to be entered again. */
      needsSecret: z.boolean(),
      /** The caller has been through `trialUrl` with these settings, and so may make it the only way. */
      tried: z.boolean(),
      /** A page that signs the caller in at the provider and opens no session. Add `&app=phone` in the phone app. */
      trialUrl: z.string(),
    })
    .nullable(),
});
export type SsoSettings = z.infer<typeof ssoSettingsSchema>;

const settings = { path: '/organisation/sso', access: 'admin', response: ssoSettingsSchema } as const;

export const ssoRoutes = {
  getSso: { ...settings, method: 'GET', summary: 'How single sign-on is set up' },
  connectSso: {
    ...settings,
    method: 'PUT',
    summary: 'Check an OpenID Connect provider, and save it',
    body: ssoConnectionSchema,
  },
  requireSso: {
    ...settings,
    method: 'PATCH',
    summary: 'Make single sign-on the only way in, or allow the others again',
    body: z.object({ required: z.boolean() }),
  },
  removeSso: { ...settings, method: 'DELETE', summary: 'Stop using single sign-on' },
} as const satisfies Record<string, Route>;
