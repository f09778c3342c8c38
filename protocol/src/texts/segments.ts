import { limits } from '../limits';

/** The GSM 03.38 alphabet, with its extension table. */
const gsmOnly = /^[ -_a-~\n\r\f£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const plainPerSegment = 160;
const otherPerSegment = 70;

export const textTooLong = `Too long (max ${limits.textSegments} segments)`;

/** How many segments a text is sent in. Length is in UTF-16 units, so most emoji count as two. */
export function segmentsOf(body: string): number {
  return Math.ceil(body.length / (gsmOnly.test(body) ? plainPerSegment : otherPerSegment));
}
