import * as z from 'zod';
import { limits } from './limits';

export const idField = z.uuid('This is not a valid id.').toLowerCase();
export const timestampField = z.iso.datetime();
/** A calendar day, in no time zone. */
export const dateField = z.iso.date('Give a date such as 2027-12-24.');
/** A moment with any offset, as UTC. The server checks that it is ahead of its own clock. */
export const futureField = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2027-03-10T09:00:00Z.' })
  .transform((time) => new Date(time).toISOString())
  // Times are compared as text, in which a year of five digits would come first.
  .refine((time) => /^\d/.test(time), 'This time is too far away.');
/** A `seq` or `rev`. The bound is the databases' integer. */
export const positionField = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);
export const positionParam = z.coerce.number<number>().pipe(positionField);

// With the `u` flag, the surrogate range matches only halves that have lost their pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

/** Text that both databases store and return unchanged. */
export const textField = z
  .string()
  .refine((text) => !unstorable.test(text), 'This text has a character that cannot be stored.');

export function lineField(maxLength: number): z.ZodString {
  return textField
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(/^[^\r\n]*$/, 'Keep this to one line.');
}

export const nameField = lineField(limits.nameLength).min(1, 'Enter a name.');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an email address, such as ada@example.com.' }));

export const timeZoneField = z.string().refine((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}, 'Choose a time zone, such as Europe/London.');

export const idParams = z.object({ id: idField });

export interface List<Item> {
  items: Item[];
  more: boolean;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; more: z.ZodBoolean }> {
  return z.object({ items: z.array(item), more: z.boolean() });
}
