import { getApiUrl } from "@/api/api-url";
import type { QrScanner } from "@/services/qr-scanner";
import decodeQrCode from "jsqr";

async function readPixels(uri: string): Promise<ImageData> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d")!;
  context.drawImage(bitmap, 0, 0);
  return context.getImageData(0, 0, bitmap.width, bitmap.height);
}

/** The dev server writes its LAN address into links, but the browser reaches it as localhost. */
function replaceLanOrigin(text: string): string {
  const apiUrl = getApiUrl();
  return text.replace(new RegExp(`^http://[\\d.]+:${new URL(apiUrl).port}/`), `${apiUrl}/`);
}

async function decodeImage(uri: string): Promise<string[]> {
  const { data, width, height } = await readPixels(uri);
  const code = decodeQrCode(data, width, height);
  return code ? [replaceLanOrigin(code.data)] : [];
}

/** Behaves like a phone whose camera permission is denied, so codes are read from pictures. */
export const previewQrScanner: QrScanner = {
  Camera: () => null,
  hasPermission: async () => false,
  requestPermission: async () => false,
  decodeImage,
};
