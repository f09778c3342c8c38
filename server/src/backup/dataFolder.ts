import { existsSync, mkdirSync, readdirSync, renameSync, rmdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Changes to a data folder that can be taken back. None overwrites anything. */
export class Moves {
  private readonly undoings: (() => void)[] = [];

  constructor(private readonly dataDir: string) {}

  /** Moves those of `names` that the data folder has into a folder within it. */
  setAside(names: string[], keepAs: string): void {
    const folder = join(this.dataDir, keepAs);
    for (const name of names.filter((each) => existsSync(join(this.dataDir, each)))) {
      if (mkdirSync(folder, { recursive: true, mode: 0o700 })) this.undoings.push(() => rmdirSync(folder));
      this.move(join(this.dataDir, name), join(folder, name));
    }
  }

  /** Adds a file, or a folder's files. A key always names the same bytes, so nothing is lost where both have one. */
  bringIn(folder: string, name: string): void {
    const [from, to] = [join(folder, name), join(this.dataDir, name)];
    if (!existsSync(from)) return;
    if (!existsSync(to)) this.move(from, to);
    else if (statSync(from).isDirectory()) for (const each of readdirSync(from)) this.bringIn(folder, join(name, each));
  }

  undo(): void {
    for (const undoing of this.undoings.splice(0).reverse()) undoing();
  }

  private move(from: string, to: string): void {
    renameSync(from, to);
    this.undoings.push(() => renameSync(to, from));
  }
}
