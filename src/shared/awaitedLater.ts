/** Marks work that runs ahead and is awaited later, or never: its failure is not "unhandled". */
export function awaitedLater<T>(promise: Promise<T>): Promise<T> {
  promise.catch(() => undefined);
  return promise;
}
