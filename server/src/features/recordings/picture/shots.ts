import { minute, second } from '../../../platform/clock';
import type { Scene, Span } from '../tables';
import type { LocalTrack } from '../tracks';

/** A stretch of the film in which the same tracks are in the same places. */
export interface Shot extends Span {
  tracks: LocalTrack[];
}

/** Cuts fall on these steps, so however much is switched there are at most two shots a second. */
const stepMs = second / 2;
/** So that no single run of ffmpeg is long. */
const maxShotMs = 5 * minute;

const keyOf = (kind: LocalTrack['kind'], linkId: string | null): string => `${kind} ${linkId}`;

/** `begun` has each link's latest track of each kind. A film that was made before they came already has the cameras. */
function shownIn(scene: Scene | undefined, begun: Map<string, LocalTrack>): LocalTrack[] {
  const whole = begun.get(keyOf('screen', scene?.screen ?? null)) ?? begun.get(keyOf('film', null));
  return whole ? [whole] : (scene?.cameras ?? []).flatMap((linkId) => begun.get(keyOf('camera', linkId)) ?? []);
}

/** Covers the span with shots, without gaps. A track shows its last frame for as long as the scene names it. */
export function planShots(tracks: LocalTrack[], scenes: Scene[], span: Span): Shot[] {
  const waitingTracks = [...tracks].sort((a, b) => b.startMs - a.startMs);
  const waitingScenes = [...scenes].reverse();
  const begun = new Map<string, LocalTrack>();
  const shots: Shot[] = [];
  let scene: Scene | undefined;
  for (let startMs = span.startMs; startMs < span.startMs + span.durationMs; startMs += stepMs) {
    const dueMs = startMs + stepMs / 2;
    while ((waitingScenes.at(-1)?.atMs ?? Infinity) <= dueMs) scene = waitingScenes.pop();
    for (let next = waitingTracks.at(-1); next && next.startMs <= dueMs; next = waitingTracks.at(-1)) {
      begun.set(keyOf(next.kind, next.linkId), next);
      waitingTracks.pop();
    }
    const [shown, shot] = [shownIn(scene, begun), shots.at(-1)];
    const isSame = shot?.tracks.length === shown.length && shown.every((track, at) => track === shot.tracks[at]);
    if (isSame && shot.durationMs < maxShotMs) shot.durationMs += stepMs;
    else shots.push({ startMs, durationMs: stepMs, tracks: shown });
  }
  return shots;
}
