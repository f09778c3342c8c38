/** A session description without the addresses that it names, so that its reader has none to look up or to try. */
export function withoutCandidates(sdp: string): string {
  const lines = sdp.split(/[\r\n]+/).map((line) => line.trim());
  return `${lines.filter((line) => line && !/^a=(candidate|end-of-candidates)/i.test(line)).join('\r\n')}\r\n`;
}
