import { type Message, type Moment, showsInRoom } from '@bpc/protocol';
import type { Place } from '../drafts';
import type { Link } from '../link';

const idleAfterMs = 3 * 60_000;

/** Where the person's attention is: on this device or another, and on which conversations. */
export class Attendance {
  inFront = false;
  private active = false;
  private elsewhere = false;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private readonly onScreen = new Set<Place>();
  /** The page of the app that is on screen, if notices lead to it. */
  openPath?: string;

  constructor(private readonly link: Link) {
    link.on('presence:elsewhere', ({ active }) => (this.elsewhere = active));
    link.on('ready', () => {
      if (this.active) link.tell('presence:active', { active: true });
    });
    link.store.subscribe(({ status }) => {
      if (status !== 'online') this.elsewhere = false;
    });
  }

  /** Bringing the app to the front counts as using it. */
  setInFront(inFront: boolean): void {
    this.inFront = inFront;
    this.noteInput();
  }

  noteInput(): void {
    clearTimeout(this.idleTimer);
    this.setActive(this.inFront);
    if (this.inFront) this.idleTimer = setTimeout(() => this.setActive(false), idleAfterMs);
  }

  /** Notes that a conversation or a thread is on screen. Returns a function for when it no longer is. */
  show(place: Place): () => void {
    const shown = { ...place };
    this.onScreen.add(shown);
    return () => void this.onScreen.delete(shown);
  }

  get activeElsewhere(): boolean {
    return this.elsewhere && !this.active;
  }

  momentFor(message: Message): Moment {
    const shows = ({ conversationId, threadId }: Place): boolean =>
      conversationId === message.conversationId && (threadId ? threadId === message.threadId : showsInRoom(message));
    return {
      looking: this.inFront && [...this.onScreen].some(shows),
      activeElsewhere: this.activeElsewhere,
    };
  }

  private setActive(active: boolean): void {
    if (active === this.active) return;
    this.active = active;
    this.link.tell('presence:active', { active });
  }
}
