import { audioKey } from '../features/carrier/simulatedCarrier';
import { thumbnailKey } from '../features/messaging/attachments/holds';

type Row = Record<string, string | null>;

interface Naming {
  /** While a row with the same value here exists, the files should too. */
  column: string;
  keysOf(row: Row): string[];
}

function waitingVoicemail({ kind, payload }: Row): string[] {
  if (kind !== 'simulated-voicemail') return [];
  const { lineId, leave } = JSON.parse(payload ?? '') as { lineId: string; leave: boolean };
  return leave ? [audioKey(lineId)] : [];
}

/** The tables whose rows name files in the store. A row may be from before a later migration. */
export const fileNamings: Record<string, Naming> = {
  attachments: { column: 'id', keysOf: ({ id, width }) => (id ? [id, ...(width ? [thumbnailKey(id)] : [])] : []) },
  users: { column: 'photoId', keysOf: ({ photoId }) => (photoId ? [photoId] : []) },
  simulatedVoicemails: { column: 'lineId', keysOf: ({ lineId }) => (lineId ? [audioKey(lineId)] : []) },
  jobs: { column: 'id', keysOf: waitingVoicemail },
};
