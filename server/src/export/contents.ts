import { organisationParts } from './organisationParts';
import type { Part } from './part';
import { phoneParts } from './phoneParts';
import { teamParts } from './teamParts';

/** By the name of its file. Other programs read these names and fields: change none, and add freely. */
export const parts: Record<string, Part> = { ...organisationParts, ...teamParts, ...phoneParts };

/** Every table that no part carries, by the reason. */
export const leftOut: Record<string, string[]> = {
  'Credentials, and what leads to them': [
    'devices',
    'links',
    'passkeys',
    'passwordResets',
    'pushTargets',
    'recoveryCodes',
    'secondFactors',
    'signInCodes',
    'signInTickets',
    'ssoSubjects',
  ],
  'Never sent to anyone': ['drafts', 'scheduled'],
  "One person's marks, choices and passing state": [
    'absences',
    'activity',
    'breakthroughs',
    'customerShares',
    'follows',
    'roomMentions',
    'roomMentionSkips',
    'saves',
    'shownAlerts',
    'statuses',
  ],
  'An index or a copy of what is exported': [
    'businessNumbers',
    'callCards',
    'contactNumbers',
    'contactTerms',
    'deliveries',
    'holds',
    'mentions',
    'searchEntries',
    'searchTerms',
    'searchWords',
    'textThreads',
  ],
  'Needed only while a meeting or recording is under way': ['meetingNotes', 'meetingSeats', 'recordingScenes'],
  "The server's own workings": ['jobs', 'serverFacts', 'simulatedVoicemails', 'webPushOrganisations'],
};
