import type { ReactElement, ReactNode } from 'react';
import { usePeople } from '@/hooks/session/usePeople';
import { PersonPhoto } from './PersonPhoto';

interface PersonFaceProps {
  userId: string;
  /** For someone with no photo. */
  children: ReactNode;
}

/** The inside of a person's avatar. */
export function PersonFace({ userId, children }: PersonFaceProps): ReactElement {
  const photoId = usePeople().get(userId)?.photoId;
  return photoId ? <PersonPhoto {...{ userId, photoId, children }} /> : <>{children}</>;
}
