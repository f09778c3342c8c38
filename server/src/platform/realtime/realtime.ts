import type { ServerEvent, ServerEvents } from '@bpc/protocol';
import type { Bus } from '../cluster/bus';

/** The Socket.IO rooms that every socket is in. Features add their own. */
export const channels = {
  organisation: (id: string): string => `o:${id}`,
  user: (id: string): string => `u:${id}`,
  device: (id: string): string => `d:${id}`,
};

/** An order to the sockets in some channels. It is plain data, so a command can pass it to a running server, and that to the others. */
export type Dispatch = { to: string[]; namespace?: string } & (
  | { type: 'emit'; event: string; payload: unknown }
  /** One item for each channel in `to`. */
  | { type: 'items'; event: string; items: unknown[] }
  | { type: 'join' | 'leave'; channel: string }
  | { type: 'disconnect' }
);

export type Deliver = (dispatch: Dispatch) => void;

/** How features reach connected apps. Call it after the commit. */
export class Realtime {
  constructor(
    private readonly deliver: Deliver,
    private readonly bus: Bus,
  ) {
    bus.subscribe('dispatch', deliver);
  }

  emit<Event extends ServerEvent>(to: string | string[], event: Event, payload: ServerEvents[Event]): void {
    this.send({ type: 'emit', to: [to].flat(), event, payload });
  }

  /** For an event that is a list whose items each have a channel. A socket gets one event, with the items of its channels. */
  emitItems<Event extends ServerEvent, Item>(
    event: Event,
    items: ServerEvents[Event] & Item[],
    channelOf: (item: Item) => string,
  ): void {
    this.send({ type: 'items', to: items.map(channelOf), event, items });
  }

  subscribe(userIds: string[], channel: string): void {
    this.send({ type: 'join', to: userIds.map(channels.user), channel });
  }

  unsubscribe(userIds: string[], channel: string): void {
    this.send({ type: 'leave', to: userIds.map(channels.user), channel });
  }

  disconnect(to: string | string[]): void {
    this.send({ type: 'disconnect', to: [to].flat() });
  }

  send(dispatch: Dispatch): void {
    // To Socket.IO, an empty list of rooms means everyone.
    if (dispatch.to.length === 0) return;
    this.bus.publish('dispatch', dispatch);
    this.deliver(dispatch);
  }
}
