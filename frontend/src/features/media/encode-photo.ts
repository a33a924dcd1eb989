import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Returns the resize that fits the longer side into the limit, or null when the photo fits. */
export function computeResize({ width, height }: { width: number; height: number }) {
  if (Math.max(width, height) <= MAX_SIDE_PX) return null;
  return width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
}

/** Re-encodes every photo, which converts HEIC and removes the GPS tags. Returns the URI of a temporary JPEG. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  try {
    // The picker can report a width of 0, and its dimensions precede the EXIF rotation.
    const original = await context.renderAsync();
    images.push(original);
    const resize = computeResize(original);
    const image = resize ? await context.resize(resize).renderAsync() : original;
    if (image !== original) images.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 48 MP photo holds about 190 MB of native memory, which the garbage collector does not see.
    [context, ...images].forEach((sharedObject) => sharedObject.release());
  }
}
