/** The names that browsers and phones give to a refusal. */
const refusals = ['NotAllowedError', 'SecurityError'];

/** Why a microphone, camera or screen could not be opened. */
export const mediaProblem = ({ name }: Error): 'denied' | 'unavailable' =>
  refusals.includes(name) ? 'denied' : 'unavailable';
