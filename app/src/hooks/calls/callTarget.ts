/** Someone to call, to transfer a call to or to add to one. */
export interface CallTarget {
  /** For lists, since several contacts can share a number. */
  key: string;
  /** A colleague's id, or a number. */
  to: string;
  name: string;
  number: string | null;
  extension?: string | null;
  /** A contact's company, and their label for the number. */
  about?: string;
  userId?: string;
}
