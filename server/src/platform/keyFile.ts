import { readFileSync } from 'node:fs';

/** Reads the file that a setting names. A parser's own complaint is left out, since it can quote a secret. */
export function readKeyFile<Parsed>(
  setting: string,
  file: string,
  kind: string,
  parse: (bytes: Buffer) => Parsed,
): Parsed {
  try {
    return parse(readFileSync(file));
  } catch (cause) {
    const { syscall, code } = cause as NodeJS.ErrnoException;
    const fault = !syscall
      ? `is not ${kind}`
      : code === 'ENOENT'
        ? 'does not exist'
        : 'this user cannot read as a file';
    // The key itself is sometimes pasted in place of its path.
    const named = /-----BEGIN|[{\n]/.test(file) ? 'a path that' : `${file}, which`;
    throw new Error(`${setting} is ${named} ${fault}.`, { cause });
  }
}
