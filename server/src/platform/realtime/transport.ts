import { Server } from 'socket.io';
import type { Jobs, JobKind } from '../jobs';
import type { Deliver, Dispatch } from './realtime';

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

/** A command has no sockets, so it leaves its dispatches as a job for a running server. */
export function defineRelay(jobs: Jobs, deliver: Deliver): JobKind<Dispatch[]> {
  return jobs.define('relay', async (dispatches: Dispatch[]) => dispatches.forEach(deliver));
}
