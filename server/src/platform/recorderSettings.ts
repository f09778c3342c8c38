import { isIP } from 'node:net';
import * as z from 'zod';

export interface RecorderSettings {
  /** Where apps reach this server's UDP ports. Left out, it follows from `HOST` and `PUBLIC_URL`. */
  addresses?: string[];
  ports?: [first: number, last: number];
  ffmpeg: string;
  /** A program and its first arguments. */
  transcriber?: string[];
}

const portsMessage = 'Use a range of ports such as 40000-40999.';

export const recorderSettings = z.object({
  RECORDER_ADDRESS: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine((addresses) => addresses.every(isIP), 'Use IP addresses, with commas between them.')
    .optional(),
  RECORDER_PORTS: z
    .string()
    .regex(/^\d+-\d+$/, portsMessage)
    .transform((range) => range.split('-').map(Number) as [number, number])
    .refine(([first, last]) => first > 0 && first < last && last <= 65535, portsMessage)
    .optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  TRANSCRIBE_COMMAND: z
    .string()
    .transform((line) => [...line.matchAll(/"([^"]*)"|\S+/g)].map(([word, quoted]) => quoted ?? word))
    .refine(([program]) => program, 'Name a program.')
    .optional(),
});

export function toRecorderSettings(settings: z.output<typeof recorderSettings>): RecorderSettings {
  return {
    addresses: settings.RECORDER_ADDRESS,
    ports: settings.RECORDER_PORTS,
    ffmpeg: settings.FFMPEG_PATH,
    transcriber: settings.TRANSCRIBE_COMMAND,
  };
}
