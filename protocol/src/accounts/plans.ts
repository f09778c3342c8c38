import * as z from 'zod';

export const planSchema = z.enum(['basic', 'standard', 'premium'], 'Choose basic, standard or premium.');
export type Plan = z.infer<typeof planSchema>;

export const subscriptionStatusSchema = z.enum(
  ['active', 'past_due', 'cancelled'],
  'Choose active, past_due or cancelled.',
);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const featureSchema = z.enum([
  'messaging',
  'calls',
  'meetings',
  'tasks',
  'sms',
  'fax',
  'recording',
  'transcripts',
  'integrations',
]);
export type Feature = z.infer<typeof featureSchema>;

export const entitlementsSchema = z.object({
  features: z.array(featureSchema),
  limits: z.object({ meetingParticipants: z.int() }),
});
export type Entitlements = z.infer<typeof entitlementsSchema>;

const basic: Feature[] = ['messaging', 'calls', 'meetings', 'tasks'];
const standard: Feature[] = [...basic, 'sms', 'fax'];
const premium: Feature[] = [...standard, 'recording', 'transcripts', 'integrations'];

const plans: Record<Plan, Entitlements> = {
  basic: { features: basic, limits: { meetingParticipants: 4 } },
  standard: { features: standard, limits: { meetingParticipants: 100 } },
  premium: { features: premium, limits: { meetingParticipants: 200 } },
};

/** What the simulated carrier does not offer in a country. These are examples, and describe no real network. */
export const countryGaps: Partial<Record<string, Feature[]>> = { AE: ['sms'], CN: ['sms', 'fax'], IS: ['fax'] };

export function entitlementsOf({ plan, country }: { plan: Plan; country: string }): Entitlements {
  const { features, limits } = plans[plan];
  const gaps = countryGaps[country];
  return { features: gaps ? features.filter((feature) => !gaps.includes(feature)) : features, limits };
}

/** How long everything goes on working once a payment is overdue. */
export const graceDays = 14;

export interface Subscription {
  plan: Plan;
  country: string;
  subscriptionStatus: SubscriptionStatus;
  pastDueSince: string | null;
}

export function graceEnd(pastDueSince: string): Date {
  return new Date(Date.parse(pastDueSince) + graceDays * 24 * 60 * 60 * 1000);
}

export function hasActivePlan({ subscriptionStatus, pastDueSince }: Subscription, now: Date): boolean {
  return subscriptionStatus !== 'cancelled' && (pastDueSince === null || now < graceEnd(pastDueSince));
}

export const noEntitlements: Entitlements = { features: [], limits: { meetingParticipants: 0 } };
