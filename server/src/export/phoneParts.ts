import { part, type Scope } from './part';

export const phoneParts = {
  contacts: part({
    tables: ['contacts'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('contacts')
        .select(['id', 'name', 'title', 'company', 'email', 'numbers', 'sourceId', 'externalId', 'url'])
        .where('orgId', '=', orgId)
        .orderBy('sortKey'),
    json: ['numbers'],
    shape: ({ sourceId, ...contact }) => ({ ...contact, crmId: sourceId || null }),
  }),
  'spam-numbers': part({
    tables: ['spamNumbers'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('spamNumbers')
        .select(['number', 'note', 'addedBy', 'createdAt'])
        .where('orgId', '=', orgId)
        .orderBy('id'),
  }),
  'room-customers': part({
    tables: ['customerLinks'],
    query: ({ sql, conversations }: Scope) =>
      sql
        .selectFrom('customerLinks')
        .select(['conversationId', 'contactId', 'name'])
        .where('conversationId', 'in', conversations)
        .orderBy('id'),
  }),
  calls: part({
    tables: ['calls', 'callLegs', 'callNotes'],
    query: ({ sql, people }: Scope) =>
      sql
        .selectFrom('callLegs as leg')
        .innerJoin('calls', 'calls.id', 'leg.callId')
        .leftJoin('callNotes', 'callNotes.position', 'leg.id')
        .select(['callId', 'leg.userId', 'direction', 'localNumber', 'remoteKind', 'remoteNumber', 'extension'])
        .select(['remoteUserId', 'contactId', 'state', 'reason', 'startedAt', 'answeredAt', 'endedAt', 'simulated'])
        .select('callNotes.text as note')
        .where('leg.userId', 'in', people)
        .orderBy('leg.id'),
    flags: ['simulated'],
    shape: (call) => ({ ...call, note: call.note || null }),
  }),
  voicemail: part({
    tables: ['callLegs'],
    query: ({ sql, people }: Scope) =>
      sql
        .selectFrom('callLegs')
        .select(['voicemailId as recordingId', 'callId', 'userId', 'remoteNumber', 'remoteUserId', 'voicemail'])
        .where('userId', 'in', people)
        .where('voicemail', 'in', ['new', 'heard'])
        .orderBy('id'),
    shape: ({ voicemail, ...rest }) => ({ ...rest, heard: voicemail === 'heard' }),
  }),
  recordings: part({
    tables: ['recordings', 'callRecordings', 'meetingRecordings'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('recordings')
        .leftJoin('callRecordings', 'callRecordings.recordingId', 'recordings.id')
        .leftJoin('callLegs', 'callLegs.id', 'callRecordings.legId')
        .leftJoin('meetingRecordings', 'meetingRecordings.recordingId', 'recordings.id')
        .select(['recordings.id', 'ownerId', 'callId', 'meetingId', 'recordings.state', 'recordings.startedAt'])
        .select('transcript')
        .where('orgId', '=', orgId)
        .orderBy('recordings.startedAt')
        .orderBy('recordings.id'),
  }),
  'recording-tracks': part({
    tables: ['recordingTracks'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('recordingTracks as track')
        .innerJoin('recordings', 'recordings.id', 'track.recordingId')
        .select(['recordingId', 'kind', 'fileId', 'startMs', 'durationMs'])
        .where('orgId', '=', orgId)
        .where('fileId', 'is not', null)
        .orderBy('recordingId')
        .orderBy('startMs'),
  }),
  texts: part({
    tables: ['texts'],
    query: ({ sql, people }: Scope) =>
      sql
        .selectFrom('texts')
        .select(['id', 'userId', 'direction', 'fromNumber', 'toNumber', 'body', 'status', 'failure', 'autoReply'])
        .select(['simulated', 'createdAt'])
        .where('userId', 'in', people)
        .orderBy('id'),
    flags: ['autoReply', 'simulated'],
  }),
  'text-opt-outs': part({
    tables: ['textOptOuts'],
    query: ({ sql, orgId }: Scope) =>
      sql.selectFrom('textOptOuts').select('party as number').where('orgId', '=', orgId).orderBy('party'),
  }),
  faxes: part({
    tables: ['faxes'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('faxes')
        .select(['id', 'userId', 'direction', 'localNumber', 'remoteNumber', 'pdfKey as fileId', 'pages', 'status'])
        .select(['error', 'simulated', 'createdAt'])
        .where('orgId', '=', orgId)
        .orderBy('id'),
    flags: ['simulated'],
  }),
};
