import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Sockets } from '../../platform/realtime/sockets';
import type { Calls } from './calls';

export function serveCalls(calls: Calls, api: Api, sockets: Sockets): void {
  const { dialling, controls, seats, recording, voicemails, history } = calls;
  sockets.on('call:attend', ({ id, seat }, connection) => seats.attend(connection, id, seat));
  sockets.on('call:signal', ({ id, ...signal }, connection) => seats.signal(connection, id, signal));

  api.on(routes.listCalls, ({ caller, query }) => history.list(caller.userId, query));
  api.on(routes.summariseCalls, ({ caller }) => history.summary(caller.userId));
  api.on(routes.markCallsSeen, ({ caller, body }) => history.markSeen(caller.userId, body.upTo));
  api.on(routes.getCall, ({ caller, params }) => history.get(caller.userId, params.id));

  api.on(routes.placeCall, ({ caller, body }) => dialling.place(caller, body));
  api.on(routes.transferCall, ({ caller, params, body }) => dialling.bringIn(caller, params.id, body, 'transfer'));
  api.on(routes.addToCall, ({ caller, params, body }) => dialling.bringIn(caller, params.id, body, 'added'));

  api.on(routes.acceptCall, ({ caller, params, body }) => controls.accept(caller, params.id, body.seat));
  api.on(routes.declineCall, ({ caller, params }) => controls.decline(caller.userId, params.id));
  api.on(routes.endCall, ({ caller, params }) => controls.end(caller.userId, params.id));
  api.on(routes.holdCall, ({ caller, params, body }) => controls.hold(caller.userId, params.id, body.on));
  api.on(routes.moveCall, ({ caller, params, body }) => controls.move(caller.userId, params.id, body.on));
  api.on(routes.sendTones, ({ caller, params, body }) => controls.sendTones(caller.userId, params.id, body.tones));

  api.on(routes.recordCall, ({ caller, params }) => recording.start(caller.userId, params.id));
  api.on(routes.stopRecordingCall, ({ caller, params }) => recording.stop(caller.userId, params.id));
  api.on(routes.deleteCallRecording, ({ caller, params }) =>
    recording.remove(caller.userId, params.id, params.recordingId),
  );

  api.on(routes.startVoicemail, ({ caller, params }) => voicemails.start(caller.userId, params.id));
  api.on(routes.finishVoicemail, ({ caller, params, body }) => voicemails.finish(caller.userId, params.id, body.send));
  api.on(routes.markVoicemailHeard, ({ caller, params }) => voicemails.markHeard(caller.userId, params.id));
  api.on(routes.deleteVoicemail, ({ caller, params }) => voicemails.remove(caller.userId, params.id));
}
