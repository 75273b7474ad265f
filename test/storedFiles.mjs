// Files as the journal and the server see them: bytes with a hash. Neither looks inside.
import { createHash } from 'node:crypto';

export const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

let serial = 0;

/** Unlike any other. Its bytes repeat `text`, so that a test can look for them. */
export function newFile(size = 100, text = 'picture') {
  const bytes = Buffer.alloc(size, `${++serial} ${text} `);
  return { hash: hashOf(bytes), bytes };
}

export const bodyWith = (...files) =>
  `<p>${files.map(({ hash }) => `<img data-file="${hash}" width="40" height="30">`).join('')}</p>`;

/** The fields of a notion that shows these files. */
export const showing = (...files) => ({ bodyHtml: bodyWith(...files), bodyFormat: 3 });

/** Written from docs/api.md, and not with the app's code. */
export const packOf = (...files) =>
  Buffer.concat(
    files.flatMap(({ hash, bytes }) => [
      Buffer.from(hash),
      Buffer.from(bytes.length.toString(16).padStart(8, '0'), 'hex'),
      bytes,
    ]),
  );
