import * as z from 'zod';
import { idField, listOf, nameField, timestampField, timeZoneField } from '../fields';
import type { Route } from '../route';
import { countryField } from './countries';
import { entitlementsSchema, planSchema, subscriptionStatusSchema } from './plans';

export const providerSchema = z.enum(['carddav', 'espocrm', 'http', 'webhook_out', 'webhook_in', 'api_token', 'tel']);
export type Provider = z.infer<typeof providerSchema>;

export const integrationKinds = ['crm', 'automation', 'desktop'] as const;

/** The catalogue of integrations: every provider, with its kind. */
export const providerKinds: Record<Provider, (typeof integrationKinds)[number]> = {
  carddav: 'crm',
  espocrm: 'crm',
  http: 'crm',
  webhook_out: 'automation',
  webhook_in: 'automation',
  api_token: 'automation',
  tel: 'desktop',
};

export const organisationSchema = z.object({
  id: idField,
  name: z.string(),
  plan: planSchema,
  country: z.string(),
  timeZone: z.string(),
  subscriptionStatus: subscriptionStatusSchema,
  /** Set from when a payment falls overdue until the subscription is active again. */
  pastDueSince: timestampField.nullable(),
  ...entitlementsSchema.shape,
  /** What may be connected, where the plan has integrations. */
  allowedIntegrations: z.array(providerSchema),
  mainNumber: z.string().nullable(),
  /** Who answers the main number. */
  mainNumberUserId: idField.nullable(),
  /** Phones then lock the app, whatever their owners chose. */
  appLockRequired: z.boolean(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationRoutes = {
  updateOrganisation: {
    method: 'PATCH',
    path: '/organisation',
    summary: 'Change the name, country or time zone of my organisation',
    access: 'admin',
    body: z.object({ name: nameField, country: countryField, timeZone: timeZoneField }).partial(),
    response: organisationSchema,
  },
  listCountries: {
    method: 'GET',
    path: '/countries',
    summary: 'The countries that an organisation can be in, with their English names',
    response: listOf(z.object({ code: z.string(), name: z.string() })),
  },
  purchasePlan: {
    method: 'PUT',
    path: '/organisation/plan',
    summary: 'Move an active subscription to another plan. No money moves',
    access: 'admin',
    body: z.object({ plan: planSchema }),
    response: organisationSchema,
  },
  requireAppLock: {
    method: 'PUT',
    path: '/organisation/app-lock',
    summary: 'Require the app lock on phones, or leave it to each person',
    access: 'admin',
    body: z.object({ required: z.boolean() }),
    response: organisationSchema,
  },
  allowIntegration: {
    method: 'PUT',
    path: '/organisation/integrations/:provider',
    summary: 'Allow or forbid connecting one provider',
    access: 'admin',
    feature: 'integrations',
    params: z.object({ provider: providerSchema }),
    body: z.object({ allowed: z.boolean() }),
    response: organisationSchema,
  },
} as const satisfies Record<string, Route>;
