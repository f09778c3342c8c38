import { readFile } from 'node:fs/promises';
import {
  countryField,
  emailField,
  idField,
  nameField,
  newOrganisationSchema,
  parseInput,
  planSchema,
  Refusal,
  subscriptionStatusSchema,
} from '@bpc/protocol';
import { businessNumberField } from '@bpc/protocol/numbers';
import * as z from 'zod';
import type { Result } from './output';
import { withFeatures } from './withFeatures';

export async function createOrganisation(input: object): Promise<Result[]> {
  const details = parseInput(newOrganisationSchema, input);
  const { id, name } = await withFeatures(({ accounts }) => accounts.organisations.create(details));
  return [{ data: { id }, text: `Created ${name}, with the id ${id}` }];
}

const changeSchema = z.object({
  id: idField,
  plan: planSchema.optional(),
  status: subscriptionStatusSchema.optional(),
  country: countryField.optional(),
});

export async function changeOrganisation(input: object): Promise<Result[]> {
  const { id, plan, status, country } = parseInput(changeSchema, input);
  const data = await withFeatures(({ accounts }) =>
    accounts.organisations.change(id, { plan, country, subscriptionStatus: status }),
  );
  return [
    { data, text: `${data.name}: plan ${data.plan}, status ${data.subscriptionStatus}, country ${data.country}` },
  ];
}

const userSchema = z.object({
  org: idField,
  email: emailField,
  name: nameField,
  admin: z.boolean().optional(),
  number: businessNumberField.optional(),
});

export async function addUser(input: object): Promise<Result[]> {
  const { org, email, name, admin, number } = parseInput(userSchema, input);
  const { id, inviteUrl, mailed } = await withFeatures(({ accounts }) =>
    accounts.people.invite(org, { email, displayName: name, role: admin ? 'admin' : 'member', businessNumber: number }),
  );
  const advice = mailed ? 'The server mails them this link' : 'Send them this link';
  return [{ data: { id, inviteUrl }, text: `Added ${name}, with the id ${id}\n${advice}: ${inviteUrl}` }];
}

const importSchema = z.object({ org: idField, file: z.string(), preview: z.boolean().optional() });

/** The good rows go in, and the command still fails if there were bad ones. */
export async function importUsers(input: object): Promise<Result[]> {
  const { org, file, preview } = parseInput(importSchema, input);
  const bytes = await readFile(file).catch(() => {
    throw new Refusal('invalid', `${file} is not a file that can be read.`);
  });
  const { added, invitations, existing, skipped, ignoredColumns, doubt } = await withFeatures(
    ({ accounts: { importer } }) => (preview ? importer.preview(org, bytes) : importer.run(org, bytes)),
  );
  if (doubt) console.error(doubt);
  if (ignoredColumns.length > 0) console.error(`Columns not read: ${ignoredColumns.join(', ')}.`);
  if (existing.length > 0) console.error(`Already in the organisation, and left as they are: ${existing.length}.`);
  for (const { row, reason } of skipped) console.error(`Row ${row} is skipped. ${reason}`);
  if (skipped.length > 0) process.exitCode = 1;
  if (!preview) {
    return invitations.map(({ id, email, inviteUrl }) => ({
      data: { id, email, inviteUrl },
      text: `${email}  ${inviteUrl}`,
    }));
  }
  return added.map(({ displayName, email, role, businessNumber }) => ({
    data: { displayName, email, role, businessNumber },
    text: [displayName, email, role, businessNumber].join('  ').trim(),
  }));
}

export async function resetUser(input: object): Promise<Result[]> {
  const { email } = parseInput(z.object({ email: emailField }), input);
  const { resetUrl } = await withFeatures(({ accounts }) => accounts.resets.linkFromOperator(email));
  return [{ data: { resetUrl }, text: `Send ${email} this link: ${resetUrl}` }];
}

export async function issueTokens(given: string[]): Promise<Result[]> {
  const emails = given.map((text) => {
    const { data: email } = emailField.safeParse(text);
    if (!email) throw new Refusal('invalid', `${text} is not an email address.`);
    return email;
  });
  const sessions = await withFeatures(({ accounts }) => accounts.sessions.openByEmail(emails));
  return sessions.map(({ email, accessToken, refreshToken }) => ({
    data: { email, accessToken, refreshToken },
    text: `${email}\n  Access token:  ${accessToken}\n  Refresh token: ${refreshToken}`,
  }));
}
