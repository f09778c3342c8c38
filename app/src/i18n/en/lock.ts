export const lock = {
  title: 'App lock',
  detail: 'Asks for your face, fingerprint or phone code at the start and after a minute away',
  required: 'On, because your organisation requires it',
  forPhones: 'For the phone app. Here, lock your device when you step away.',
  prompt: 'Unlock your work app',
  confirm: 'Confirm that it is you',
  locked: 'Work is locked',
  callsRing: 'You can still answer calls.',
  unlock: 'Unlock',
  unlockForMore: 'Unlock for more',
  workCall: 'Work call',
  noMicrophone: 'The microphone is not available. Unlock to see what to do.',
  leaving: 'Signing out removes all work data from this phone.',
  signOutAndWipe: 'Sign out and remove',
  noCode: {
    title: 'This phone needs a code',
    required:
      'Your organisation requires the app lock. Set a passcode or screen lock in the phone’s settings, then come back.',
    optional: 'First set a passcode or screen lock in the phone’s settings.',
    retry: 'I have set one',
  },
  admin: {
    title: 'Phones',
    label: 'Require the app lock',
    detail: 'The phone app opens only with a face, fingerprint or phone code. Browsers are not locked.',
  },
} as const;
