const pitches = [784, 1175];
const stepSeconds = 0.09;
const ringSeconds = 0.3;
const volume = 0.12;

let audio: AudioContext | undefined;

/** Two soft rising notes. */
export function playChime(): void {
  // Browsers allow no sound before a first click, and a chime that waited for one would ring late.
  if (!navigator.userActivation.hasBeenActive) return;
  audio ??= new AudioContext();
  void audio.resume();
  for (const [index, frequency] of pitches.entries()) {
    const start = audio.currentTime + index * stepSeconds;
    const tone = new OscillatorNode(audio, { frequency });
    const fade = new GainNode(audio, { gain: 0 });
    fade.gain.setValueAtTime(volume, start).exponentialRampToValueAtTime(volume / 100, start + ringSeconds);
    tone.connect(fade).connect(audio.destination);
    tone.start(start);
    tone.stop(start + ringSeconds);
  }
}
