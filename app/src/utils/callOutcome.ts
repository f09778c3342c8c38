import { type CallRecord, isLiveCall } from '@bpc/protocol';

type Outcome = CallRecord['direction'] | 'missed' | 'covered' | 'declined' | 'no_answer' | 'busy' | 'failed' | 'live';

/** How a call went. One that was answered, or that its caller gave up, is known by its direction alone. */
export function outcomeOf(record: CallRecord): Outcome {
  const { state, reason, direction, answeredAt } = record;
  if (isLiveCall(record)) return 'live';
  if (answeredAt) return direction;
  if (record.cover?.answered) return 'covered';
  if (state === 'missed') return 'missed';
  if (reason === 'declined' || reason === 'no_answer' || reason === 'busy') return reason;
  return state === 'failed' ? 'failed' : direction;
}
