export const lines = {
  channels: 'Texts or fax',
  channel: { sms: 'Texts', fax: 'Fax' },
  unseen: '{{count}} new',
  simulated: 'Simulated line: nobody is really reached',
  neutral: 'Nothing to show here.',
  none: { sms: 'No texts yet.' },
  pick: 'Choose one from the list to open it here.',
  noNumber: {
    title: 'You have no business number',
    member: 'Ask an administrator for one, to send and receive here.',
    admin: 'Assign yourself one in Admin, to send and receive here.',
    assign: 'Assign a number',
  },
} as const;
