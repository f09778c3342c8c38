import { limits, parseInput, textField } from '@bpc/protocol';
import { businessNumberField } from '@bpc/protocol/numbers';
import * as z from 'zod';
import type { Result } from './output';
import { withFeatures } from './withFeatures';

const ringSchema = z.object({
  from: textField,
  to: businessNumberField,
  voicemail: z.string().optional(),
  hangUpAfter: z.coerce.number('Give a number of seconds.').positive().max(3600).optional(),
});

const textSchema = z.object({
  from: textField,
  to: businessNumberField,
  body: textField.min(1, 'Give some text.').max(limits.textLength, `Use at most ${limits.textLength} characters.`),
});

export async function text(input: object): Promise<Result[]> {
  const { from, to, body } = parseInput(textSchema, input);
  const id = await withFeatures(({ textCarrier }) => textCarrier.deliver(from, to, body));
  return [{ data: { id }, text: `Delivered to ${to} on the simulated line, as the text ${id}` }];
}

export async function ring(input: object): Promise<Result[]> {
  const { from, to, voicemail, hangUpAfter } = parseInput(ringSchema, input);
  const callId = await withFeatures(({ carrier }) =>
    carrier.ring(from, to, { voicemailPath: voicemail, hangUpAfterSec: hangUpAfter }),
  );
  return [{ data: { callId }, text: `Ringing ${to} on the simulated line, as the call ${callId}` }];
}

export async function fax(pdfPath: string, input: object): Promise<Result[]> {
  const { from, to } = parseInput(ringSchema.pick({ from: true, to: true }), input);
  const id = await withFeatures(({ faxLine }) => faxLine.deliver({ from, to, pdfPath }));
  return [{ data: { id }, text: `Delivered to ${to} on the simulated line, as the fax ${id}` }];
}
