// Requests as text, for what no HTTP client does: two at once on a connection, or never reading.
import { connect } from 'node:net';

const head = (line, { accessToken }, more = '') =>
  `${line} HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer ${accessToken}\r\n${more}\r\n`;

export const headOfPull = (session, query = '') => head(`GET /sync/pull?${query}`, session);

export const headOfPush = (session, length) =>
  head(
    'POST /sync/push',
    session,
    `Content-Type: application/json\r\nContent-Length: ${length}\r\n`,
  );

/** A connection to a test's server that has sent this, and reads nothing until it is told to. */
export function openWith({ port }, text) {
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  socket.write(text);
  return socket;
}
