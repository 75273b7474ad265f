import { deviceValue } from '../../journal/device';
import { queueAllFiles } from '../../journal/files/outbox';
import type { Writer } from '../../journal/transaction';

/** The server's latest upload when this device last took its word that it has a file. */
export const filesSeen = deviceValue<string>('filesSeen', null);

/** Takes nothing for known of the server's files: it is asked about each one again. */
export function forgetServersFiles(writer: Writer): void {
  filesSeen.set(writer, null);
  queueAllFiles(writer);
}
