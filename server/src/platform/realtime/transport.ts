import { Server, type Socket } from 'socket.io';
import { type Clock, second } from '../clock';
import type { Deliver } from './realtime';

const stallMs = 30 * second;

export function createSocketServer(): Server {
  return new Server({ serveClient: false });
}

export function deliverThrough(io: Server): Deliver {
  return (dispatch) => {
    const sockets = io.to(dispatch.to);
    if (dispatch.type === 'emit') sockets.emit(dispatch.event, dispatch.payload);
    else if (dispatch.type === 'join') sockets.socketsJoin(dispatch.channel);
    else if (dispatch.type === 'leave') sockets.socketsLeave(dispatch.channel);
    else sockets.disconnectSockets(true);
  };
}

/** Closes each transport once what it holds is sent. Unlike ending the Socket.IO session, it makes stock clients come back. */
export function askToReconnect(io: Server): void {
  for (const { conn } of io.sockets.sockets.values()) conn.close();
}

/** Drops clients that answer pings but take nothing in, so that their backlog cannot grow for ever. Returns a way to stop. */
export function dropStalledClients(io: Server, clock: Clock): () => void {
  const blocked = new Set<Socket['conn']>();
  let cancel: () => void;
  function check(): void {
    for (const conn of blocked) if (!conn.transport.writable) conn.close(true);
    blocked.clear();
    for (const { conn } of io.sockets.sockets.values()) {
      if (conn.transport.writable) continue;
      blocked.add(conn);
      conn.once('flush', () => blocked.delete(conn));
    }
    cancel = clock.after(stallMs, check);
  }
  check();
  return () => cancel();
}
