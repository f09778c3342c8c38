import { Refusal, type ServerEvent, type ServerEvents } from '@bpc/protocol';
import type { Socket } from 'socket.io';
import type { Caller } from '../caller';
import type { Clock } from '../clock';

/** One signed-in socket. Socket.IO checks a token only on connecting, so this closes it when the token expires. */
export class Connection {
  private cancelExpiry: () => void;

  constructor(
    private readonly socket: Socket,
    public caller: Caller,
    private readonly clock: Clock,
  ) {
    this.cancelExpiry = this.closeOnExpiry();
    this.onClose(() => this.cancelExpiry());
  }

  get isOpen(): boolean {
    return this.socket.connected;
  }

  emit<Event extends ServerEvent>(event: Event, payload: ServerEvents[Event]): void {
    this.socket.emit(event, payload);
  }

  join(channels: string[]): void {
    if (this.socket.connected) void this.socket.join(channels);
  }

  leave(channels: string[]): void {
    for (const channel of channels) void this.socket.leave(channel);
  }

  channels(): string[] {
    return [...this.socket.rooms];
  }

  isIn(channel: string): boolean {
    return this.socket.rooms.has(channel);
  }

  onClose(listener: () => void): void {
    this.socket.on('disconnect', listener);
  }

  renew(caller: Caller): void {
    if (caller.deviceId !== this.caller.deviceId) throw new Refusal('forbidden', 'This token is for another session.');
    if (!this.socket.connected) return;
    this.caller = caller;
    this.cancelExpiry();
    this.cancelExpiry = this.closeOnExpiry();
  }

  private closeOnExpiry(): () => void {
    if (!this.caller.tokenExpiresAt) return () => {};
    const lifeMs = this.caller.tokenExpiresAt.getTime() - this.clock.now().getTime();
    return this.clock.after(lifeMs, () => this.socket.disconnect(true));
  }
}
