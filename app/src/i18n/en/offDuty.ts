/** Before ringing a colleague who is off duty. */
export const offDuty = {
  call: {
    toCover: '{{name}} is covering, and will get your call.',
    youCover: 'You are their cover, so your call goes to voicemail.',
    uncovered: 'Nobody is covering, so your call goes to voicemail.',
    cover: 'Call {{name}}',
    voicemail: 'Go to voicemail',
    anyway: 'Call anyway',
  },
  transfer: {
    toCover: '{{name}} is covering, and will get the call.',
    youCover: 'You are their cover, so the caller would get their voicemail.',
    uncovered: 'Nobody can cover, so the caller would get their voicemail.',
    cover: 'Transfer to {{name}}',
    voicemail: 'Transfer to voicemail',
    anyway: 'Transfer anyway',
  },
  add: {
    toCover: '{{name}} is covering, and can join in their place.',
    youCover: 'You are their cover, so there is nobody else to ring.',
    uncovered: 'Nobody can cover, so there is nobody else to ring.',
    cover: 'Add {{name}}',
    anyway: 'Add anyway',
  },
  anywayDetail: 'This rings {{name}} as urgent.',
  left: 'You have {{count}} left today.',
  other: 'Choose someone else',
} as const;
