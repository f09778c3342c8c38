import { availabilityAt, dutyOf, type Listener, type MyDuty, nobodyThrough, routes } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import type { Cache } from './cache';
import type { Link } from './link';

const cacheKey = 'duty';
/** A timer stands still while a device sleeps, so a far one is not trusted. */
const longestWaitMs = 60_000;

/** The server's word holds until the change that it foretold. After that, the schedule answers. */
function asOf(duty: MyDuty, now: Date): MyDuty {
  if (!duty.changesAt || Date.parse(duty.changesAt) > now.getTime()) return duty;
  const next = { ...duty, ...availabilityAt(dutyOf(duty), now) };
  const hasLapsed = Date.parse(duty.override?.until ?? '') <= now.getTime();
  return {
    ...next,
    override: hasLapsed ? null : duty.override,
    onSince: next.onDuty && !duty.onDuty ? duty.changesAt : duty.onSince,
  };
}

/** Whether I am on duty. It follows the server, and goes on by the schedule while offline. */
export class OwnDuty {
  /** Null until this device has first been told. */
  readonly store = createStore<MyDuty | null>(() => null);
  /** Forgotten on connecting, since a restored backup counts anew. */
  private newestRev = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly cache: Cache,
    link: Link,
  ) {
    link.on('ready', () => (this.newestRev = 0));
    link.on('duty:updated', (duty) => this.apply(duty));
  }

  async open(): Promise<void> {
    const saved = await this.cache.store.get<MyDuty>(cacheKey);
    if (saved) this.show(saved);
  }

  async refresh(): Promise<void> {
    this.apply(await this.api.call(routes.getDuty));
  }

  /** Takes an event, or the answer to a change. */
  apply(duty: MyDuty): void {
    if (duty.rev < this.newestRev) return;
    this.newestRev = duty.rev;
    this.cache.put(cacheKey, () => duty);
    this.show(duty);
  }

  /** For the attention rule, as of this moment. */
  current(): Listener['duty'] & Pick<MyDuty, 'onSince'> {
    const known = this.store.getState();
    return known ? asOf(known, new Date()) : { onDuty: true, alwaysThrough: nobodyThrough, onSince: null };
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private show(known: MyDuty): void {
    const duty = asOf(known, new Date());
    this.store.setState(duty, true);
    clearTimeout(this.timer);
    if (!duty.changesAt || this.stopped) return;
    this.timer = setTimeout(() => this.show(duty), Math.min(longestWaitMs, Date.parse(duty.changesAt) - Date.now()));
  }
}
