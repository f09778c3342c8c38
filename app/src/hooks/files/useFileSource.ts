import { useEffect, useRef, useState } from 'react';
import { useEngine } from '../session/useWorkspace';
import { failureOf, type FileFailure, type LinkPart, useFileLink } from './useFileLink';

export interface FileSource {
  uri?: string;
  failure?: FileFailure;
  /** Reports that the address stopped working, so many seconds into the file. */
  renew: (seconds?: number) => void;
  retry: () => void;
}

/**
 * An address for a picture or a player. Neither can tell why one fails, so a new one is asked for, and the answer
 * tells: offline, gone, or merely expired. Two failures at the same point mean that the device cannot read the file.
 */
export function useFileSource(id: string, part: LinkPart): FileSource {
  const { link } = useEngine();
  const getLink = useFileLink(id, part);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Pick<FileSource, 'uri' | 'failure'>>({});
  const brokeAt = useRef<number>(undefined);

  useEffect(() => {
    let wanted = true;
    getLink(attempt > 0).then(
      (uri) => wanted && setOutcome({ uri }),
      (error: unknown) => wanted && setOutcome({ failure: failureOf(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [getLink, attempt]);

  function askAgain(point?: number): void {
    brokeAt.current = point;
    setOutcome({});
    setAttempt((count) => count + 1);
  }

  const { failure } = outcome;
  useEffect(() => failure && link.on('ready', () => askAgain()), [link, failure]);

  return {
    ...outcome,
    renew(seconds = 0) {
      const point = Math.round(seconds);
      if (brokeAt.current === point) setOutcome({ failure: 'unreadable' });
      else askAgain(point);
    },
    retry: () => askAgain(),
  };
}
