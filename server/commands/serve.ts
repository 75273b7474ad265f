import type { Settings } from '../settings';
import { startServer } from '../start';

export async function serve(settings: Settings): Promise<void> {
  const server = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.stop);
  const lines = [`Notes Quiz Learning is at ${server.origin}`];
  if (settings.signUp === 'closed' && !server.hadAccounts) {
    lines.push(
      'Sign-up is closed. Add the first account with: notes-quiz-learning account add EMAIL',
    );
  }
  console.log(lines.join('\n'));
}
