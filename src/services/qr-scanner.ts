import type { ComponentType } from "react";

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
}

export interface QrScanner {
  /** Fills its parent with the camera picture. It needs the camera permission. */
  Camera: ComponentType<QrCameraProps>;
  /** Resolves to the current permission without showing a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): void;
  /** Resolves to the text of every QR code in the local image at `uri`. */
  decodeImage(uri: string): Promise<string[]>;
}
