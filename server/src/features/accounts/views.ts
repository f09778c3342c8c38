import {
  defaultPreferences,
  entitlementsOf,
  noEntitlements,
  type Preferences,
  type Me,
  type Organisation,
  type Person,
  type Provider,
  providerSchema,
} from '@bpc/protocol';
import type { OrganisationRow, UserRow } from './tables';

export function toOrganisation(row: OrganisationRow): Organisation {
  const { id, name, plan, country, timeZone, subscriptionStatus, pastDueSince, mainNumber, mainNumberUserId } = row;
  const forbidden = JSON.parse(row.forbiddenIntegrations) as Provider[];
  return {
    id,
    name,
    plan,
    country,
    timeZone,
    subscriptionStatus,
    mainNumber,
    mainNumberUserId,
    pastDueSince,
    appLockRequired: Boolean(row.appLockRequired),
    ...(subscriptionStatus === 'cancelled' ? noEntitlements : entitlementsOf(row)),
    allowedIntegrations: providerSchema.options.filter((provider) => !forbidden.includes(provider)),
  };
}

export function toPerson(row: UserRow): Person {
  const { id, orgId, displayName, title, photoId, role, businessNumber, timeZone, account } = row;
  const email = account === 'deleted' ? '' : row.email;
  const person = { id, orgId, displayName, title, photoId, email, role, businessNumber, timeZone, account };
  return account === 'invited' && row.invitationFailed ? { ...person, invitationFailed: true } : person;
}

export function toPreferences(row: Pick<UserRow, 'preferences'>): Preferences {
  return { ...defaultPreferences, ...(JSON.parse(row.preferences) as Partial<Preferences>) };
}

export function toMe(user: UserRow, organisationRow: OrganisationRow): Me {
  const organisation = toOrganisation(organisationRow);
  return {
    user: { ...toPerson(user), theme: user.theme, callerNumber: user.callerNumber, preferences: toPreferences(user) },
    organisation,
    features: organisation.features,
  };
}
