import { imageMeta } from 'image-meta';
import { identify, type PictureFile } from '../../../../models/files/identify';
import { isCutOff } from '../../../../models/files/isCutOff';
import {
  inputProblem,
  MAX_PICTURE_SIDE,
  storedProblem,
  type Size,
} from '../../../../models/files/limits';
import { strings } from '../../../../shared/strings';
import { Refusal } from '../paste/notices';

// Every picture is drawn anew, so that nothing but its pixels is kept.

const JPEG_QUALITY = 0.85;
/** A slide or a drawing stays under this, and sharp. A photo does not. */
const MAX_OPAQUE_PNG_BYTES = 1_000_000;
/** An SVG states its size in points, and a phone has up to this many pixels for each. */
const SVG_SCALE = 3;

type Drawing = ImageBitmap | HTMLImageElement;

function refuseFor(problem: string | undefined): void {
  if (problem) throw new Refusal(problem);
}

function checked(bytes: Uint8Array): PictureFile {
  const identity = identify(bytes);
  if (identity.kind === 'refused') throw new Refusal(identity.problem);
  if (identity.kind === 'sound') throw new Refusal(strings.pictures.isSound);
  if (isCutOff(bytes, identity)) throw new Refusal(strings.pictures.damaged);
  return identity;
}

/** As an `img`, in which nothing runs or loads. */
async function decodeSvg(blob: Blob): Promise<Drawing> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(blob) });
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

function canvasOf(drawing: Drawing, { width, height }: Size, scale: number): OffscreenCanvas {
  const fitted = Math.min(scale, MAX_PICTURE_SIDE / Math.max(width, height));
  const side = (length: number): number => Math.max(1, Math.round(length * fitted));
  const canvas = new OffscreenCanvas(side(width), side(height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(drawing, 0, 0, canvas.width, canvas.height);
  return canvas;
}

async function redrawn(blob: Blob, picture: PictureFile): Promise<OffscreenCanvas> {
  if (picture.extension === 'svg') return canvasOf(await decodeSvg(blob), picture, SVG_SCALE);
  // It comes upright.
  const bitmap = await createImageBitmap(blob);
  const canvas = canvasOf(bitmap, bitmap, 1);
  bitmap.close();
  return canvas;
}

function isOpaque(canvas: OffscreenCanvas): boolean {
  const { data = [] } =
    canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height) ?? {};
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== 255) return false;
  return true;
}

async function encoded(canvas: OffscreenCanvas, { extension }: PictureFile): Promise<Blob> {
  if (extension !== 'jpg') {
    const png = await canvas.convertToBlob({ type: 'image/png' });
    if (png.size <= MAX_OPAQUE_PNG_BYTES || !isOpaque(canvas)) return png;
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

interface Prepared extends Size {
  blob: Blob;
  /** Only its first frame is left. */
  wasAnimated: boolean;
}

/** The picture as it is stored. Throws a `Refusal`, if it can before anything is decoded. */
export async function preparePicture(file: Blob): Promise<Prepared> {
  refuseFor(inputProblem(file.size));
  const bytes = new Uint8Array(await file.arrayBuffer());
  const picture = checked(bytes);
  const wasAnimated = imageMeta(bytes).animated === true;
  try {
    // Its own label may be wrong.
    const canvas = await redrawn(file.slice(0, file.size, picture.type), picture);
    const blob = await encoded(canvas, picture);
    refuseFor(storedProblem(blob.size));
    return { blob, width: canvas.width, height: canvas.height, wasAnimated };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(strings.pictures.notDecoded(picture.extension));
  }
}
