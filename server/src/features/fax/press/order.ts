export interface CoverText {
  to: string;
  from: string;
  note: string;
}

export interface PressOrder {
  /** Where the fax is written. Without photos, this is also the PDF to start from. */
  path: string;
  /** The paths of upright JPEGs. */
  photos: string[];
  paper: 'A4' | 'Letter';
  cover?: CoverText;
}

export type Fault =
  | { cause: 'locked' | 'broken' | 'tooComplex' | 'noteTooLong' }
  | { cause: 'tooLong'; pages: number }
  | { cause: 'unprintable'; character: string };

export type PressAnswer = { pages: number } | Fault;

export type PressJob = PressOrder & { maxPages: number };

export interface PressReport {
  answer: PressAnswer;
  /** The process holds so much memory by now that the next document should get a new one. */
  spent: boolean;
}
