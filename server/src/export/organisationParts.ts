import { part, type Scope } from './part';
import { pathOfPhoto } from './paths';

export const organisationParts = {
  organisation: part({
    tables: ['organisations'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('organisations')
        .select(['id', 'name', 'plan', 'subscriptionStatus', 'country', 'timeZone', 'mainNumber', 'mainNumberUserId'])
        .select(['forbiddenIntegrations', 'appLockRequired', 'secondFactorRequired', 'createdAt'])
        .where('id', '=', orgId),
    flags: ['appLockRequired', 'secondFactorRequired'],
    json: ['forbiddenIntegrations'],
  }),
  people: part({
    tables: ['users'],
    query: ({ people }: Scope) =>
      people
        .select(['displayName', 'email', 'title', 'role', 'account', 'businessNumber', 'timeZone', 'photoId'])
        .select('createdAt')
        .orderBy('createdAt')
        .orderBy('id'),
    shape: ({ photoId, ...person }) => ({
      ...person,
      email: person.account === 'deleted' ? null : person.email,
      photo: photoId && pathOfPhoto(person.id),
    }),
  }),
  'usual-hours': part({
    tables: ['usualHours'],
    query: ({ sql, orgId }: Scope) =>
      sql.selectFrom('usualHours').select(['shifts', 'holidays']).where('orgId', '=', orgId),
    json: ['shifts', 'holidays'],
  }),
  'working-hours': part({
    tables: ['duties'],
    query: ({ sql, people }: Scope) =>
      sql
        .selectFrom('duties')
        .select(['id as userId', 'shifts', 'daysOff', 'coverUserId', 'autoReply'])
        .where('id', 'in', people)
        .orderBy('id'),
    json: ['shifts', 'daysOff'],
  }),
  'audit-log': part({
    tables: ['auditEntries'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('auditEntries')
        .select(['id', 'actorId', 'action', 'subjectId', 'details', 'createdAt'])
        .where('orgId', '=', orgId)
        .orderBy('createdAt')
        .orderBy('id'),
    json: ['details'],
  }),
  crms: part({
    tables: ['crms'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('crms')
        .select(['id', 'provider', 'name', 'plainSettings as settings', 'lastSyncAt'])
        .where('orgId', '=', orgId)
        .orderBy('id'),
    json: ['settings'],
  }),
  webhooks: part({
    tables: ['webhooks'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('webhooks')
        .select(['id', 'direction', 'name', 'conversationId', 'host', 'events', 'makerId', 'createdAt'])
        .where('orgId', '=', orgId)
        .orderBy('id'),
    json: ['events'],
  }),
  'single-sign-on': part({
    tables: ['ssoProviders'],
    query: ({ sql, orgId }: Scope) =>
      sql.selectFrom('ssoProviders').select(['issuer', 'clientId', 'requiredSince']).where('orgId', '=', orgId),
  }),
};
