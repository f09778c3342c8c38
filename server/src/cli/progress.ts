import type { Progress } from '../backup/format';

/** Says on stderr how far long work has come: in place on a terminal, and now and then in a log. */
export function progressOnStderr(): { report: Progress; end(): void } {
  const { stderr } = process;
  const everyMs = stderr.isTTY ? 200 : 5000;
  let shownAt = performance.now();
  let isOpen = false;
  return {
    report(stage, done, total) {
      const isOver = done >= total;
      if (!isOver && performance.now() - shownAt < everyMs) return;
      shownAt = performance.now();
      const line = `${stage}: ${isOver ? 100 : Math.floor((100 * done) / total)}%`;
      stderr.write(isOpen ? `\r${line}` : line);
      isOpen = stderr.isTTY && !isOver;
      if (!isOpen) stderr.write('\n');
    },
    end() {
      if (isOpen) stderr.write('\n');
    },
  };
}
