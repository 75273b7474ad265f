import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { identify } from '../identify';
import { cleanPng, cleanWebp } from './chunks';
import { cleanHeif } from './heif';
import { cleanJpeg } from './jpeg';

/** By extension. No camera writes the other formats. */
const CLEANERS: Partial<Record<string, (bytes: Uint8Array, view: DataView) => Uint8Array>> = {
  jpg: cleanJpeg,
  png: cleanPng,
  webp: cleanWebp,
  avif: cleanHeif,
  heic: cleanHeif,
};

/**
 * A picture without where, when and by whom it was taken, and with the same pixels. Throws a
 * `UserError` if those cannot be taken out. Any other file stays.
 */
export function withoutMetadata(bytes: Uint8Array): Uint8Array {
  const identity = identify(bytes);
  if (identity.kind !== 'picture') return bytes;
  if (identity.extension === 'tiff') throw new UserError(strings.pictures.isTiff);
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    return CLEANERS[identity.extension]?.(bytes, view) ?? bytes;
  } catch (cause) {
    throw new UserError(strings.pictures.damaged, { cause });
  }
}
