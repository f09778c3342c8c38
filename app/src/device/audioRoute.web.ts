const players = new Set<HTMLAudioElement>();
/** Empty for the system's own choice. */
let sinkId = '';

/** An output other than the one that the system uses, and the loudspeaker if its name gives it away. */
async function otherOutput(): Promise<MediaDeviceInfo | undefined> {
  if (!('setSinkId' in HTMLMediaElement.prototype)) return undefined;
  const outputs = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'audiooutput');
  const [usual] = outputs;
  const others = outputs.filter(({ deviceId, groupId }) => deviceId !== 'communications' && groupId !== usual?.groupId);
  return others.find(({ label }) => /speaker/i.test(label)) ?? others[0];
}

/** Keeps a player on the chosen output. Returns a way to stop. */
export function routeToOutput(player: HTMLAudioElement): () => void {
  players.add(player);
  // An output that has been unplugged leaves the player on the usual one.
  if (sinkId) player.setSinkId(sinkId).catch(() => {});
  return () => void players.delete(player);
}

export function holdAudioRoute(): () => void {
  return () => {
    sinkId = '';
  };
}

export const hasSpeakerChoice = async (): Promise<boolean> => (await otherOutput()) !== undefined;

export async function routeToSpeaker(on: boolean): Promise<void> {
  sinkId = (on && (await otherOutput())?.deviceId) || '';
  await Promise.all([...players].map((player) => player.setSinkId(sinkId)));
}
