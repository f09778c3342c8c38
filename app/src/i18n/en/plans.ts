import type { Feature, Provider } from '@bpc/protocol';

export const plans = {
  overdue: {
    title: 'Payment is overdue',
    admin: 'Everything works until {{date}}. Settle it with whoever runs this server.',
    member: 'Everything works until {{date}}. Tell your administrator.',
  },
  noPlan: {
    title: 'Your organisation has no active plan',
    admin: 'Nothing has been deleted. Ask whoever runs this server to make the plan for {{name}} active again.',
    member: 'Nothing has been deleted. Ask an administrator of {{name}} about it.',
    waiting: 'The app opens by itself once the plan is active, and sends what you had not sent yet.',
  },
  notActive: {
    past_due: 'The subscription is not active: a payment is overdue.',
    cancelled: 'The subscription is not active: it has been cancelled.',
  },
  statuses: { active: 'active', past_due: 'overdue', cancelled: 'cancelled' },
  summary: '{{plan}} · {{country}}',
  simulatedTitle: 'Billing is simulated',
  simulated: 'No money moves, and no card is asked for. A change of plan applies to everyone at once.',
  details: {
    basic: 'Messaging, calls, tasks, and meetings of up to {{count}} people',
    standard: 'Adds texts, fax, and meetings of up to {{count}} people',
    premium: 'Adds recording, transcripts, integrations, and meetings of up to {{count}} people',
  },
  features: {
    messaging: 'Messaging',
    calls: 'Calls',
    meetings: 'Meetings',
    tasks: 'Tasks',
    sms: 'Texts',
    fax: 'Fax',
    recording: 'Recording',
    transcripts: 'Voicemail transcripts',
    integrations: 'Integrations',
  } satisfies Record<Feature, string>,
  change: {
    title: 'Change to {{name}}?',
    confirm: 'Change',
    loses: 'Everyone in the organisation loses:',
    item: '• {{name}}',
    meetings: 'Meetings of more than {{count}} people',
    kept: 'What is already stored stays readable.',
    noMoney: 'No money moves.',
    done: 'Your plan is now {{name}}',
  },
  restore: {
    label: 'Restore purchase',
    done: 'Your {{name}} plan is active',
  },
  form: {
    notOffered: 'Not offered in this country by the simulated carrier: {{features}}.',
    saved: 'Saved',
  },
  integrations: {
    summary: '{{count}} of {{total}} allowed',
    intro: 'Only what is switched on here can be connected.',
    outsidePlan: 'Integrations are part of the Premium plan.',
    kinds: { crm: 'Customer records', automation: 'Automation', desktop: 'Desktop' },
    providers: {
      carddav: { label: 'CardDAV', detail: 'Names callers from an address book' },
      espocrm: { label: 'EspoCRM', detail: 'Names callers from its records' },
      http: { label: 'Lookup by HTTP', detail: 'Asks your own system who is calling' },
      webhook_out: { label: 'Outgoing webhooks', detail: 'Tell other systems what happens here' },
      webhook_in: { label: 'Incoming webhooks', detail: 'Let other systems post to a room' },
      api_token: { label: 'API tokens', detail: 'For scripts and bots' },
      tel: { label: 'Phone links', detail: 'Open numbers from other apps in this one' },
    } satisfies Record<Provider, object>,
  },
} as const;
