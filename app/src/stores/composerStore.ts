import type { Quote } from '@bpc/protocol';
import type { RefusedFile } from '@/utils/fileShelf';
import { useSession } from './sessionStore';
import { workStore } from './workStore';

export interface MessageEditing {
  messageId: string;
  original: string;
  body: string;
  hasFiles?: boolean;
}

/** What a composer is doing besides holding its draft. */
export interface ComposerMode {
  /** A sent message that is being reworded. The draft waits underneath. */
  edit?: MessageEditing;
  quote?: Quote;
  alsoToRoom?: boolean;
  urgent?: boolean;
  refusedFiles?: RefusedFile[];
  /** The composer has yet to take the focus for its new job. */
  summoned?: boolean;
}

/** By the key of each place. */
export const useComposerModes = workStore<Record<string, ComposerMode | undefined>>(() => ({}));

export const modeOf = (key: string): ComposerMode => useComposerModes.getState()[key] ?? {};

export function changeMode(key: string, change: ComposerMode): void {
  useComposerModes.setState({ [key]: { ...modeOf(key), ...change } });
}

// The next person to sign in on this device may be in the same rooms.
useSession.subscribe(({ phase }) => {
  if (phase !== 'signedIn') useComposerModes.setState({}, true);
});
