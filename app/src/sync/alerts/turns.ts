import type { KeyValueStore } from '@/utils/keyValueStore';
import type { Tabs } from '@/utils/tabs';

export interface Turn {
  /** What shares one alert in a burst: a conversation, or a reminder. */
  group: string;
  /** Names the cause, the same in every tab. */
  key: string;
  /** When the cause arrived. One that the person saw for themselves has no time, and starts no burst. */
  at?: number;
  mention: boolean;
  seq: number;
}

/** Messages closer together than this are one burst. */
const burstGapMs = 3000;
const maxRemembered = 100;
const storeKey = 'alertTurns';

/** Lets one of a device's tabs alert for each burst. The first mention in a burst gets a turn of its own. */
export class Turns {
  constructor(
    private readonly store: KeyValueStore,
    private readonly tabs: Tabs,
  ) {}

  /** A burst ends where the person has read up to. */
  take(turn: Turn, readSeq: number): Promise<boolean> {
    return this.tabs.exclusively(storeKey, async () => {
      const taken = (await this.store.get<Turn[]>(storeKey)) ?? [];
      if (taken.some(({ key }) => key === turn.key)) return false;
      const burst = taken.filter(
        ({ group, seq, at = 0 }) =>
          group === turn.group && seq > readSeq && Math.abs((turn.at ?? Infinity) - at) < burstGapMs,
      );
      const mentioned = burst.some(({ mention }) => mention);
      const next = [...taken, { ...turn, mention: turn.mention || mentioned }].slice(-maxRemembered);
      // With a full disk, an alert too many is better than none.
      await this.store.set(storeKey, next).catch(() => {});
      return burst.length === 0 || (turn.mention && !mentioned);
    });
  }
}
