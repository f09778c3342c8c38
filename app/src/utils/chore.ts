/** Work that runs one at a time. Asking while it runs books one more run, which all who ask then share. */
export class Chore {
  private last: Promise<unknown> = Promise.resolve();
  private next?: Promise<void>;

  constructor(private readonly work: () => Promise<void>) {}

  run(): Promise<void> {
    if (!this.next) {
      this.next = this.last.then(() => {
        this.next = undefined;
        return this.work();
      });
      this.last = this.next.catch(() => {});
    }
    return this.next;
  }
}
