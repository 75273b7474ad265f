import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Writes a new certificate for 127.0.0.1, which is its own authority, and gives its files. */
export function certificateIn(folder) {
  const options =
    'req -x509 -nodes -newkey rsa:2048 -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `${options} -keyout key.pem -out cert.pem`.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  });
  return { cert: join(folder, 'cert.pem'), key: join(folder, 'key.pem') };
}
