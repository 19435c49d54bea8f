import { AlphaType, BlendMode, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Frame } from '@/platform/vncClient';

const BYTES_PER_PIXEL = 4;
const COLOR_TYPES = { rgbx: ColorType.RGBA_8888, bgrx: ColorType.BGRA_8888 };

/**
 * A pixel's fourth byte is padding, which Skia may read as alpha. Drawn onto this colour with the
 * `plus` blend mode, an image is opaque whatever that byte is, without a pass over its pixels.
 */
export const BACKDROP_COLOR = 'black';

/** Copies the pixels. The caller must dispose the image. */
export function createFrameImage({ width, height, pixels, order }: Frame): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const info = { width, height, colorType: COLOR_TYPES[order], alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image) throw new Error(`Skia cannot create a ${width}x${height} image`);
  return image;
}

export function encodePng(image: SkImage): Uint8Array {
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`Skia cannot create a ${image.width()}x${image.height()} surface`);
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Plus);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(BACKDROP_COLOR));
  canvas.drawImage(image, 0, 0, paint);

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes();
  for (const resource of [snapshot, paint, surface]) resource.dispose();
  return bytes;
}
