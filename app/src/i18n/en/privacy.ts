/** Each sentence states what the code does. A feature that changes who sees what changes it, and docs/privacy.md. */
export const privacy = {
  summary: 'And what it can wipe from this device',
  intro: 'What you do in this app, and nothing else, is kept on your organisation’s server.',
  groups: {
    never: 'Your personal life',
    colleagues: 'Colleagues can',
    administrators: 'Administrators can also',
    operator: 'Whoever runs the server can',
    wiping: 'Wiping this device',
  },
  facts: {
    personal: {
      label: 'Work cannot see your own contacts, calls, texts or location',
      detail: 'The app cannot ask the phone for them. It gets only the photos and files that you pick.',
    },
    control: {
      label: 'Work cannot control or erase your phone',
      detail: 'Your other apps are out of reach, and your face, fingerprint and phone code never reach the app.',
    },
    profile: {
      label: 'See your profile and whether you are around',
      detail:
        'Your name, photo, email, work number, local time, status and whether you are on duty. “Seen by” is your choice.',
    },
    rooms: {
      label: 'Read the conversations that they are in',
      detail: 'Anyone can join an open room. Whoever joins or is added to a room can read its past.',
    },
    roomHooks: {
      label: 'Send a room’s messages and tasks to another system',
      detail: 'Only its owner can add such a webhook, and the room is told.',
    },
    contacts: {
      label: 'See the work contacts that you add',
      detail: 'Contacts are shared. A customer’s call or text shows in a linked room only if you choose that.',
    },
    tasks: {
      label: 'See the tasks in their conversations',
      detail: 'A task in no conversation is seen only by its creator and assignee, also on a caller’s card.',
    },
    recordings: {
      label: 'Record a call with you',
      detail: 'Everyone in the call sees “Recording” and can stop it. The person who started it keeps it.',
    },
    signIn: {
      label: 'Sign in as you',
      detail:
        'No screen shows them your direct messages or private rooms. But they can use a password reset link, which you are told of, or single sign-on, which shows only among your devices. They then see all that you see.',
    },
    devices: {
      label: 'See your devices, and sign them out',
      detail: 'Each one’s name and kind, and when it last reached the server, also outside working hours.',
    },
    audit: {
      label: 'Read the audit log',
      detail: 'It lists what administrators and the operator have done, and holds no messages.',
    },
    outsideCalls: {
      label: 'Send details of outside calls, business texts and faxes to other systems',
      detail:
        'Webhooks tell of your calls and voicemail with outside numbers, and can carry every word of the texts on your business number. They tell of faxes too, without the pages. A CRM can be asked who is ringing, texting or faxing. Calls between colleagues are left out.',
    },
    leaving: {
      label: 'Hand your work on when you leave',
      detail:
        'They can give your number to someone else. On deleting you, they choose who gets your outside calls, voicemail, texts and faxes, and can choose themselves. Your messages stay.',
    },
    database: {
      label: 'Read everything on it',
      detail:
        'Direct messages, drafts, files, calls, texts, faxes, voicemail and recordings are not encrypted end to end. They can also act as you, and see the network addresses that you connect from.',
    },
    copies: {
      label: 'Keep exports and backups',
      detail: 'These can hold private conversations, and things that you have deleted since.',
    },
    wiped: {
      label: 'Only this app’s work data goes',
      detail:
        'Messages, drafts, unsent files, pictures and notifications are removed when you sign out. After a remote sign-out or deactivation, they go as soon as the app reaches the server.',
    },
    kept: {
      label: 'What you took out stays',
      detail: 'Files that you saved or shared, copied text, screenshots and a browser’s history are left alone.',
    },
  },
} as const;
