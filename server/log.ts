/** An error's other fields may hold a row or a mail, so only its stack is logged. */
export function logFailure(task: string, error: unknown): void {
  const cause = error instanceof Error ? error.stack : 'an unknown error';
  console.error(`${new Date().toISOString()} ${task} failed: ${cause}`);
}
