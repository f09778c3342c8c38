/** Every stated limit. The server refuses what is past one, and the app's forms read the same values. */
export const limits = {
  /** For one room, or for the organisation itself. */
  webhooks: 10,
  apiTokens: 20,
  nameLength: 80,
  descriptionLength: 500,
  passkeys: 20,
  passwordMinLength: 10,
  passwordMaxLength: 256,
  secondFactorCodeLength: 100,
  /** Code points, with a mention counting as one. */
  messageLength: 4000,
  attachmentsPerMessage: 10,
  fileBytes: 100 * 2 ** 20,
  photoBytes: 20 * 2 ** 20,
  importedPeople: 10_000,
  importBytes: 5 * 2 ** 20,
  directMembers: 8,
  roomMembers: 10_000,
  membersPerRequest: 1000,
  pageSize: 50,
  maxPageSize: 200,
  /** Counting stops here, so that a long absence costs no more than a short one. */
  unreadCount: 100,
  emojiPerMessage: 50,
  customersPerRoom: 20,
  taskTitleLength: 200,
  pinsPerConversation: 100,
  /** UTF-16 units. A longer draft stays on its device. */
  draftLength: 20_000,
  drafts: 1000,
  scheduledMessages: 500,
  savedMessages: 2000,
  callParties: 6,
  ringSeconds: 45,
  voicemailSeconds: 120,
  recordingSeconds: 4 * 60 * 60,
  faxPages: 50,
  faxBytes: 20 * 2 ** 20,
  faxRetries: 3,
  faxNoteLength: 1000,
  contactTextLength: 200,
  contactNumbers: 20,
  contactFileBytes: 50 * 2 ** 20,
  importedContacts: 200_000,
  importedColumns: 1000,
  /** An import's report lists this many rows of each kind, and counts the rest. */
  reportedRows: 10_000,
  /** A search for contacts stops gathering here, and says so. */
  contactHits: 1000,
  typedNumberLength: 100,
  numberLabelLength: 40,
  shifts: 42,
  daysOff: 100,
  autoReplyLength: 300,
  /** Of each kind: people, rooms and contacts. */
  alwaysThrough: 100,
  /** For each sender and recipient, in any 24 hours. */
  urgentPerDay: 3,
  meetingInvites: 200,
  /** Invitations and changes that one host may have mailed to guests. */
  guestMailsPerDay: 500,
  /** Without Janus, each participant sends to every other. */
  peerParticipants: 8,
  lobbySize: 200,
  meetingChatLength: 1000,
  /** In each section of the summary of an absence. */
  awayItems: 50,
  textSegments: 10,
  textLength: 1600,
  statusLength: 100,
  watchedPeople: 200,
  searchLength: 500,
  searchTerms: 64,
  /** `from:` and `in:` together. Each is compared with every name. */
  searchNames: 10,
  /** The people whom the `from:` filters may fit. */
  searchSenders: 1000,
} as const;
