export type InTurn = <T>(line: string, work: () => Promise<T>) => Promise<T>;

/** Work on one line runs in the order in which it came, and waits for no other line. */
export function createTurns(): InTurn {
  const lastOnLine = new Map<string, Promise<unknown>>();
  return (line, work) => {
    const turn = (lastOnLine.get(line) ?? Promise.resolve()).then(work, work);
    lastOnLine.set(line, turn);
    return turn.finally(() => lastOnLine.get(line) === turn && lastOnLine.delete(line));
  };
}
