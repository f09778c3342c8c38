import { plainReason, Refusal } from '@bpc/protocol';
import { t } from 'i18next';
import { notify } from '@/utils/notify';
import { Unreachable } from './failure';

/** A sentence for the person whose request failed. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return plainReason(error);
  return t(error instanceof Unreachable ? 'unreachable' : 'unexpected');
}

export function notifyFailure(error: unknown): void {
  notify(describeFailure(error), 'error');
}
