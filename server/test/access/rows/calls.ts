import { type Route, routes } from '@bpc/protocol';
import { membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';

const onTheCall = (route: Route, body?: object, ownerIsRefused = false): Row => ({
  route,
  input: ({ call, newcomer }) => ({ params: call, body: body && { to: newcomer.id, seat: call.seat, ...body } }),
  verdicts: membersOnly,
  ownerIsRefused,
});

export const rows: Row[] = [
  { route: routes.listCalls, verdicts: ownDataOnly },
  { route: routes.summariseCalls, verdicts: ownDataOnly },
  { route: routes.markCallsSeen, input: ({ call }) => ({ body: { upTo: call.position } }), verdicts: ownDataOnly },
  { route: routes.placeCall, input: ({ member }) => ({ body: { to: member.id } }), verdicts: organisationOnly },
  ...[routes.getCall, routes.declineCall, routes.endCall, routes.recordCall, routes.stopRecordingCall].map((route) =>
    onTheCall(route),
  ),
  onTheCall(routes.markVoicemailHeard),
  ...[routes.acceptCall, routes.transferCall, routes.addToCall].map((route) => onTheCall(route, {})),
  ...[routes.holdCall, routes.moveCall].map((route) => onTheCall(route, { on: true })),
  onTheCall(routes.sendTones, { tones: '1' }),
  onTheCall(routes.finishVoicemail, { send: true }),
  // The call was answered, so it has no voicemail. The tests of voicemail try these as strangers too.
  ...[routes.startVoicemail, routes.deleteVoicemail].map((route) => onTheCall(route, undefined, true)),
  {
    route: routes.deleteCallRecording,
    input: ({ call }) => ({ params: { id: call.id, recordingId: call.id } }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  { event: 'call:attend', payload: ({ call: { id, seat } }) => ({ id, seat }), verdicts: membersOnly },
  {
    event: 'call:signal',
    payload: ({ call }) => ({ id: call.id, linkId: call.media.links[0].id, candidate: { candidate: '' } }),
    verdicts: membersOnly,
  },
];
