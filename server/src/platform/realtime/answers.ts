import type { EventAnswer } from '@bpc/protocol';

type Answer = (answer: EventAnswer) => void;

/** Takes the client's callback off an event's arguments, if it gave one. */
export function takeAnswer(args: unknown[]): Answer | undefined {
  return typeof args.at(-1) === 'function' ? (args.pop() as Answer) : undefined;
}
