const twoDigits = (count: number): string => String(count).padStart(2, '0');

/** Whole seconds as a clock shows them: `0:42`, `12:05` or `1:02:03`. */
export function formatDuration(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
