import { Refusal } from '@bpc/protocol';

/** A person or company as a CRM gives it. Its numbers are as they were typed there. */
export interface CrmRecord {
  id: string;
  name: string;
  company: string;
  title: string;
  email?: string;
  phones: { value: string; label?: string }[];
  link?: string;
}

/** One kind of CRM. It can `list`, `find`, or both. Each method throws a `CrmFault` unless its answer is complete. */
export interface Connector<Settings> {
  /** Tests the settings, and gives them back with whatever it discovered. */
  check(): Promise<Settings>;
  /** Every record, in batches. */
  list?(): AsyncIterable<CrmRecord[]>;
  /** A mark that changes when any record does, if the CRM has one. */
  version?(): Promise<string | undefined>;
  /** Candidates for a number in E.164. Those that do not hold it are dropped afterwards. */
  find?(number: string): Promise<CrmRecord[]>;
}

/** What is wrong with a CRM, in a sentence that holds no secret. */
export class CrmFault extends Refusal {
  constructor(
    message: string,
    /** How long the CRM asked to be left alone. */
    readonly pauseMs = 0,
  ) {
    super('invalid', message);
  }
}
