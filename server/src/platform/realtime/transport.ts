import { Server } from 'socket.io';
import type { Deliver } from './realtime';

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
