import { usePersonName } from '../chat/usePersonName';
import { usePeople } from '../session/usePeople';

const firstWord = (name: string): string => name.split(/\s/, 1).join('');

/** Names a person by their first name, or in full when a colleague shares it. */
export function useShortName(): (id: string) => string {
  const people = usePeople();
  const nameOf = usePersonName();
  return (id) => {
    const short = firstWord(nameOf(id));
    const shared = [...people.values()].some((other) => other.id !== id && firstWord(other.displayName) === short);
    return shared ? nameOf(id) : short;
  };
}
