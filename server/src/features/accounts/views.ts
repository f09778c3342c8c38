import {
  defaultPreferences,
  type Preferences,
  type Me,
  type Organisation,
  type Person,
  planFeatures,
} from '@bpc/protocol';
import type { OrganisationRow, UserRow } from './tables';

export function toOrganisation(row: OrganisationRow): Organisation {
  const { id, name, plan, country, timeZone, subscriptionStatus } = row;
  return { id, name, plan, country, timeZone, subscriptionStatus, features: planFeatures[plan] };
}

export function toPerson(row: UserRow): Person {
  const { id, orgId, displayName, email, role, businessNumber, timeZone, account } = row;
  return { id, orgId, displayName, email, role, businessNumber, timeZone, account };
}

export function toPreferences(row: Pick<UserRow, 'preferences'>): Preferences {
  return { ...defaultPreferences, ...(JSON.parse(row.preferences) as Partial<Preferences>) };
}

export function toMe(user: UserRow, organisationRow: OrganisationRow): Me {
  const organisation = toOrganisation(organisationRow);
  return {
    user: { ...toPerson(user), theme: user.theme, preferences: toPreferences(user) },
    organisation,
    features: organisation.features,
  };
}
