import { getApiUrl } from "@/api/api-url";
import type { QrScanner } from "@/services/qr-scanner";
import { showToast } from "@/state/toast";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// On the web, Metro resolves an asset that is not an image to its URL.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const decoderUrl: string = require("zxing-wasm/reader/zxing_reader.wasm");

// By default the decoder loads its WebAssembly file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

/** The dev server writes its LAN address into links, but the browser reaches it as localhost. */
function replaceLanOrigin(text: string): string {
  const apiUrl = getApiUrl();
  return text.replace(new RegExp(`^http://[\\d.]+:${new URL(apiUrl).port}/`), `${apiUrl}/`);
}

async function decodeImage(uri: string): Promise<string[]> {
  const response = await fetch(uri);
  const barcodes = await readBarcodes(await response.blob(), { formats: ["QRCode"] });
  return barcodes.map(({ text }) => replaceLanOrigin(text));
}

/** Behaves like a phone whose camera permission is denied, so codes are read from pictures. */
export const previewQrScanner: QrScanner = {
  Camera: () => null,
  hasPermission: async () => false,
  requestPermission: async () => false,
  openPermissionSettings: () => showToast("Die Vorschau hat keine Kamera.", "info"),
  decodeImage,
};
