import { strings } from '../../shared/strings';

const MEGABYTE = 1024 * 1024;
const MAX_INPUT_MEGABYTES = 50;
const MAX_STORED_MEGABYTES = 10;
const MAX_MEGAPIXELS = 100;

/** Of a picture that a learner adds, before it is made smaller. */
const MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * MEGABYTE;
/** Of any file that a journal or a server keeps. */
export const MAX_STORED_BYTES = MAX_STORED_MEGABYTES * MEGABYTE;
/** The long side, in pixels, of a picture that a learner adds. */
export const MAX_PICTURE_SIDE = 2048;

export interface Size {
  width: number;
  height: number;
}

export const inputProblem = (byteCount: number): string | undefined =>
  byteCount > MAX_INPUT_BYTES ? strings.pictures.tooLarge(MAX_INPUT_MEGABYTES) : undefined;

export const storedProblem = (byteCount: number): string | undefined =>
  byteCount > MAX_STORED_BYTES ? strings.pictures.tooLarge(MAX_STORED_MEGABYTES) : undefined;

export const pixelsProblem = ({ width, height }: Size): string | undefined =>
  width * height > MAX_MEGAPIXELS * 1e6
    ? strings.pictures.tooManyPixels(MAX_MEGAPIXELS)
    : undefined;
