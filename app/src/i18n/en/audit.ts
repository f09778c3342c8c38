import type { AuditAction } from '@bpc/protocol';

export const audit = {
  summary: 'What administrators and the operator have done',
  empty: 'Nothing has been recorded yet.',
  older: 'Show older entries',
  olderFailed: 'Older entries could not be loaded. Try again',
  operator: 'The operator',
  nothing: 'none',
  /** `subject` is the person acted on. `name`, `from` and `to` are the entry's details. */
  actions: {
    'organisation.created': 'The organisation was created.',
    'organisation.renamed': '{{actor}} renamed the organisation from “{{from}}” to “{{to}}”.',
    'organisation.plan': '{{actor}} changed the plan from {{from}} to {{to}}.',
    'organisation.country': '{{actor}} changed the country from {{from}} to {{to}}.',
    'organisation.timeZone': '{{actor}} changed the time zone from {{from}} to {{to}}.',
    'organisation.hours': '{{actor}} changed the usual hours or holidays.',
    'subscription.changed': '{{actor}} changed the subscription from {{from}} to {{to}}.',
    'subscription.lapsed': 'The subscription was cancelled, because a payment stayed overdue.',
    'integration.allowed': '{{actor}} allowed the integration “{{name}}”.',
    'integration.forbidden': '{{actor}} stopped allowing the integration “{{name}}”.',
    'crm.connected': '{{actor}} connected the CRM at {{name}}.',
    'crm.changed': '{{actor}} changed the settings of the CRM at {{name}}.',
    'crm.disconnected': '{{actor}} disconnected the CRM at {{name}}.',
    'sso.saved': '{{actor}} set up single sign-on with {{name}}.',
    'sso.required': '{{actor}} made single sign-on the only way in.',
    'sso.optional': '{{actor}} allowed passwords and passkeys again.',
    'sso.removed': '{{actor}} removed single sign-on with {{name}}.',
    'webPush.on': '{{actor}} switched Web Push on.',
    'webPush.off': '{{actor}} switched Web Push off.',

    'mainNumber.changed': '{{actor}} changed the main number from {{from}} to {{to}}.',
    'mainNumber.assigned': '{{actor}} chose {{subject}} to answer the main number.',
    'mainNumber.unassigned': '{{actor}} left the main number with nobody to answer it.',

    'spam.added': '{{actor}} put {{name}} on the spam list.',
    'spam.removed': '{{actor}} took {{name}} off the spam list.',

    'user.promoted': '{{actor}} made {{subject}} an administrator.',
    'user.demoted': '{{actor}} made {{subject}} a member.',
    'user.number': '{{actor}} changed the number of {{subject}} from {{from}} to {{to}}.',
    'user.deactivated': '{{actor}} deactivated {{subject}}.',
    'user.reactivated': '{{actor}} reactivated {{subject}}.',
    'user.deleted': '{{actor}} deleted a user.',
    'user.invited': '{{actor}} invited {{subject}}.',
    'user.reset': '{{actor}} made a password reset link for {{subject}}.',
    'user.resetUsed': 'The password reset link for {{subject}} was used.',
    'device.signedOut': '{{actor}} signed {{subject}} out on “{{name}}”.',

    'token.issued': '{{actor}} issued an access token for {{subject}}.',
  } satisfies Record<AuditAction, string>,
} as const;
