import { ringButtons } from './ringButtons';

export const notifications = {
  title: 'Notifications',
  summary: 'What alerts you, and how',
  channel: 'Work messages',
  callChannel: 'Incoming work calls',
  ringButtons,
  countedTitle: '({{badge}}) {{title}}',
  turnOn: 'Turn on',
  openSettings: 'Open settings',
  dismiss: 'Dismiss',
  thisDevice: 'This device',
  also: 'Also alert me for',
  how: 'How',
  alert: {
    origin: '{{sender}} in {{room}}',
    reminder: 'Reminder: {{text}}',
    kinds: {
      message: 'New message',
      reply: 'New reply',
      mention: 'Mentioned you',
      reminder: 'You asked to be reminded of a message',
    },
  },
  state: {
    unasked: { label: 'Notifications are off', detail: 'Hear about messages while you are in another app.' },
    granted: {
      label: 'Notifications are on',
      on: 'They arrive even when the app is closed.',
      off: 'They arrive while the app is running. For more, an administrator can switch push on.',
      failed: 'The push service could not be reached, so for now they arrive only while the app is running.',
    },
    denied: {
      label: 'Notifications are blocked',
      phone: 'Allow them for this app in your phone’s settings.',
      browser: 'Select the icon beside this page’s address, and allow notifications.',
    },
    needsInstall: {
      label: 'Add to Home Screen for notifications',
      detail: 'Tap Share, then Add to Home Screen. Open the app from there and turn notifications on.',
    },
    unavailable: {
      label: 'This browser cannot show notifications',
      detail: 'They need an HTTPS address and a window that is not private. Alerts still show inside the app.',
    },
  },
  test: {
    send: 'Send a test notification',
    title: 'Business Phone Chat',
    body: 'Notifications work on this device.',
    sent: 'Test sent. If nothing shows, check Do Not Disturb.',
  },
  alertFor: {
    title: 'Alert me for',
    all: { label: 'All messages', detail: 'Unless a room’s own setting says less' },
    direct: { label: 'Direct messages and mentions', detail: 'Only what is meant for you' },
    nothing: { label: 'Nothing', detail: 'Calls still ring, and your own reminders still alert' },
  },
  switches: {
    alertThreads: { label: 'Replies', detail: 'In threads that you follow' },
    alertRoomMentions: { label: '@room', detail: 'When someone calls on a whole room' },
    sound: { label: 'Play a sound', detail: 'With each alert' },
    showPreviews: { label: 'Show message text', detail: 'Outside the app, where others may see your screen' },
    quietElsewhere: { label: 'Keep other devices quiet', detail: 'While you are using one of them' },
  },
  webPush: {
    title: 'Notifications',
    label: 'Web Push',
    detail:
      'Reaches browsers while the app is closed. This server will then contact the push service of each person’s browser: Google, Apple, Mozilla or Microsoft. They cannot read the alerts.',
  },
} as const;
