import * as z from 'zod';

export const planSchema = z.enum(['basic', 'standard', 'premium'], 'Choose basic, standard or premium.');
export type Plan = z.infer<typeof planSchema>;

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

const basic: Feature[] = ['messaging', 'calls', 'meetings', 'tasks'];
const standard: Feature[] = [...basic, 'sms', 'fax'];
const premium: Feature[] = [...standard, 'recording', 'transcripts', 'integrations'];

export const planFeatures: Record<Plan, Feature[]> = { basic, standard, premium };
