import { limits } from '@bpc/protocol';
import type { Ring } from './callTones';

interface Beep {
  pitches: number[];
  seconds: number;
  volume: number;
}

/** Each ring sounds at the offsets `at`, and again after `every` seconds. */
const rings: Record<Ring, Beep & { at: number[]; every: number }> = {
  incoming: { pitches: [659, 988], seconds: 0.35, volume: 0.1, at: [0, 0.5], every: 2.5 },
  waiting: { pitches: [440], seconds: 0.2, volume: 0.05, at: [0, 0.35], every: 6 },
  ringback: { pitches: [440, 480], seconds: 1.5, volume: 0.04, at: [0], every: 4.5 },
};
const keys = '123456789*0#';
const rowPitches = [697, 770, 852, 941];
const columnPitches = [1209, 1336, 1477];
const fadeSeconds = 0.01;

let audio: AudioContext | undefined;

/** All beeps are scheduled at once, since a hidden tab's timers are slow. Returns a way to stop. */
function play({ pitches, seconds, volume }: Beep, offsets: number[]): () => void {
  const context = (audio ??= new AudioContext());
  void context.resume();
  const now = context.currentTime;
  const level = new GainNode(context, { gain: 0 });
  for (const offset of offsets) {
    level.gain.setTargetAtTime(volume, now + offset, fadeSeconds);
    level.gain.setTargetAtTime(0, now + offset + seconds, fadeSeconds);
  }
  level.connect(context.destination);
  const tones = pitches.map((frequency) => new OscillatorNode(context, { frequency }));
  for (const tone of tones) {
    tone.connect(level);
    tone.start(now);
    tone.stop(now + Math.max(...offsets) + 2 * seconds);
  }
  return () => tones.forEach((tone) => tone.stop());
}

export function startRing(ring: Ring): () => void {
  const { at, every, ...beep } = rings[ring];
  const rounds = Array.from({ length: Math.ceil(limits.ringSeconds / every) }, (_, round) => round * every);
  return play(
    beep,
    rounds.flatMap((start) => at.map((offset) => start + offset)),
  );
}

export function soundKey(key: string): void {
  const place = keys.indexOf(key);
  const pitches = [rowPitches[Math.floor(place / 3)], columnPitches[place % 3]].flatMap((pitch) => pitch ?? []);
  play({ pitches, seconds: 0.12, volume: 0.06 }, [0]);
}
