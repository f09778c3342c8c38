import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

export const rows: Row[] = [
  { route: routes.listTexts, verdicts: ownDataOnly },
  { route: routes.listTexts, input: ({ text }) => ({ query: { with: text.fromNumber } }), verdicts: ownDataOnly },
  { route: routes.listTextThreads, verdicts: ownDataOnly },
  { route: routes.summariseTexts, verdicts: ownDataOnly },
  { route: routes.getTextLine, input: ({ text }) => ({ query: { with: text.fromNumber } }), verdicts: ownDataOnly },
  {
    route: routes.markTextsSeen,
    input: ({ text }) => ({ body: { with: text.fromNumber, upTo: text.id } }),
    verdicts: ownDataOnly,
  },
  // No stranger has a number to send from.
  {
    route: routes.sendText,
    input: ({ text }) => ({ body: { to: text.fromNumber, body: 'Hi' } }),
    verdicts: membersOnly,
  },
  { route: routes.retryText, input: ({ text }) => ({ params: { id: text.id } }), verdicts: membersOnly },
];
