const isOnStep = (): boolean => (history.state as { covered?: boolean } | null)?.covered === true;

/** The step copies the navigator's own entry, so the navigator sees no move when Back leaves it. */
export function holdBackStep(close: () => void): () => void {
  if (!isOnStep()) history.pushState({ ...history.state, covered: true }, '');
  addEventListener('popstate', close);
  return () => {
    removeEventListener('popstate', close);
    if (isOnStep()) history.back();
  };
}
