export const integrations = {
  summary: 'Customer records, automation and desktop apps',
  noneAllowed: 'No integration is allowed. An administrator can allow them in Admin.',
  intro: {
    admin: 'Connect the systems that you run, and see who is calling before you answer.',
    member: 'An administrator connects your customer records, so that you see who is calling.',
  },
} as const;
