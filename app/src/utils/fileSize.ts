const units = ['B', 'KB', 'MB', 'GB'];

/** A size such as "214 KB" or "1.5 MB". A kilobyte is 1,024 bytes, as in the limit on files. */
export function formatFileSize(bytes: number): string {
  let [amount, unit] = [bytes, 0];
  while (Math.round(amount) >= 1024 && unit < units.length - 1) [amount, unit] = [amount / 1024, unit + 1];
  return `${amount.toLocaleString(undefined, { maximumFractionDigits: amount < 10 ? 1 : 0 })} ${units[unit]}`;
}
