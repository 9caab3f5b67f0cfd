import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

import type { LocalFile } from "@/services/upload-part";
import { limitSize, type CropRectangle, type Size } from "@/utils/crop-geometry";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** A JPEG in the cache directory. It can be passed to `createUploadPart`. */
export type CroppedPhoto = LocalFile & Size;

/** `rectangle` is in pixels of the unrotated photo. */
export async function cropPhoto(
  uri: string,
  rectangle: CropRectangle,
  rotationDegrees: number,
): Promise<CroppedPhoto> {
  // The rotation comes last: on iOS it can lose a pixel, which would put the crop out of bounds.
  const context = ImageManipulator.manipulate(uri)
    .crop(rectangle)
    .resize(limitSize(rectangle, MAX_EDGE_PIXELS))
    .rotate(rotationDegrees);
  return saveJpeg(context);
}

/** Re-encodes an image of any format that the phone can decode, such as HEIC, at its full size. */
export async function convertToJpeg(uri: string): Promise<LocalFile> {
  return saveJpeg(ImageManipulator.manipulate(uri));
}

async function saveJpeg(context: ImageManipulatorContext): Promise<CroppedPhoto> {
  const image = await context.renderAsync().finally(() => context.release());
  const file = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return {
    uri: file.uri,
    width: file.width,
    height: file.height,
    name: "photo.jpg",
    mimeType: "image/jpeg",
  };
}
