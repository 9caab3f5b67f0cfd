import type { QrScanner } from "@/services/qr-scanner";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// On the web, Metro resolves an asset that is not an image to its URL.
const decoderUrl: string = require("zxing-wasm/reader/zxing_reader.wasm");

// By default the decoder loads its WebAssembly file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

async function decodeImage(uri: string): Promise<string[]> {
  const response = await fetch(uri);
  const barcodes = await readBarcodes(await response.blob(), { formats: ["QRCode"] });
  return barcodes.map(({ text }) => text);
}

/** Behaves like a phone whose camera permission is denied, so codes are read from pictures. */
export const previewQrScanner: QrScanner = {
  Camera: () => null,
  hasPermission: async () => false,
  requestPermission: async () => false,
  decodeImage,
};
