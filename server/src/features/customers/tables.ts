import type { CustomerLink } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface LinkRow extends Omit<CustomerLink, 'sharing'> {
  /** What a caller is matched by: see `subjects.ts`. */
  subject: string;
}

export interface NoteRow {
  /** The call's place in its person's history. */
  position: string;
  userId: string;
  number: string | null;
  at: string;
  text: string;
  /** The stretch of typing that saved it last, and the text from elsewhere that stays in front of that typing. */
  editId: string | null;
  kept: string;
}

export interface CardRow {
  messageId: string;
  conversationId: string;
  position: string;
  number: string;
  /** A `missed` row goes once someone has called back. */
  kind: 'missed' | 'note';
}

declare module '../../platform/database/schema' {
  interface Tables {
    customerLinks: LinkRow;
    customerShares: { linkId: string; userId: string; sharing: Flag };
    callNotes: NoteRow;
    callCards: CardRow;
  }
}
