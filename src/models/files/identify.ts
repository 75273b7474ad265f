import { imageMeta, type ImageMeta } from 'image-meta';
import { strings } from '../../shared/strings';
import { pixelsProblem, type Size } from './limits';

interface Format {
  /** Its media type, such as `image/jpeg`. */
  type: string;
  /** Without a dot. */
  extension: string;
}

/** Its size is that of the picture turned upright. */
export interface PictureFile extends Format, Size {
  kind: 'picture';
}

export interface SoundFile extends Format {
  kind: 'sound';
}

export interface RefusedFile {
  kind: 'refused';
  /** A sentence about "it", to follow the file's name. */
  problem: string;
}

export type Identity = PictureFile | SoundFile | RefusedFile;

/** By extension, which is also image-meta's name for each. */
const PICTURE_TYPES: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  avif: 'image/avif',
  heic: 'image/heic',
  tiff: 'image/tiff',
  bmp: 'image/bmp',
  svg: 'image/svg+xml',
};

/** How each begins, with a character for each byte. A container that holds video is none of them. */
const SOUNDS: [start: RegExp, extension: string, type: string][] = [
  [/^(ID3|\xff[\xe2-\xe5\xf2-\xf5\xfa-\xfd])/, 'mp3', 'audio/mpeg'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'aac', 'audio/aac'],
  [/^RIFF.{4}WAVE/s, 'wav', 'audio/wav'],
  [/^fLaC/, 'flac', 'audio/flac'],
  [/^OggS.{24,25}(vorbis|OpusHead|FLAC|Speex)/s, 'ogg', 'audio/ogg'],
  [/^.{4}ftyp(M4[AB] |(?!.*vmhd).*smhd)/s, 'm4a', 'audio/mp4'],
  [/^.E\xdf\xa3(?!.*V_(VP|AV1|MPEG)).*A_(OPUS|VORBIS)/s, 'webm', 'audio/webm'],
];
const SOUND_HEADER_BYTES = 1024;

/** Exif orientations from this one on lie on their side. */
const FIRST_SIDEWAYS = 5;

const refused = (problem: string): RefusedFile => ({ kind: 'refused', problem });

function soundIn(bytes: Uint8Array): SoundFile | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, SOUND_HEADER_BYTES));
  const [, extension, type] = SOUNDS.find(([start]) => start.test(header)) ?? [];
  return extension && type ? { kind: 'sound', type, extension } : undefined;
}

function pictureFrom(meta: ImageMeta): PictureFile | RefusedFile {
  const { type: extension = '', orientation = 1 } = meta;
  const type = PICTURE_TYPES[extension];
  if (!type) return refused(strings.pictures.unknownFormat);
  const [width, height] =
    orientation < FIRST_SIDEWAYS ? [meta.width, meta.height] : [meta.height, meta.width];
  const problem = width * height > 0 ? pixelsProblem(meta) : strings.pictures.damaged;
  return problem ? refused(problem) : { kind: 'picture', type, extension, width, height };
}

/**
 * What a file is, by its content and never by its name. It reads only headers and decodes nothing,
 * but give it the whole file, as a photo's size can stand after a megabyte of other data.
 */
export function identify(bytes: Uint8Array): Identity {
  try {
    return soundIn(bytes) ?? pictureFrom(imageMeta(bytes));
  } catch (error) {
    // image-meta tells a format that it does not know from a broken header only in words.
    const isUnknown = /Unsupported file type/.test(String(error));
    return refused(isUnknown ? strings.pictures.unknownFormat : strings.pictures.damaged);
  }
}
