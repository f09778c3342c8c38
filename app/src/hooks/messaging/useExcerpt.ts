import { plainText } from '@bpc/protocol';
import { island, mixesDirections, setApart } from '@/i18n/direction';
import { useReferenceLabel } from './useReferenceLabel';

/** Puts a body in plain words for a preview. A mention neither decides its direction nor is turned round by it. */
export function useExcerpt(): (body: string) => string {
  const label = useReferenceLabel();
  return (body) => {
    const fence = mixesDirections(body) ? island : setApart;
    return plainText(body, (reference) => fence(label(reference)));
  };
}
