import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import type { ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";

import type { QrCameraProps, QrScanner } from "../qr-scanner";

function NativeQrCamera({ isTorchOn, onScan }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const nativeQrScanner: QrScanner = {
  Camera: NativeQrCamera,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => void Linking.openSettings(),
  decodeImage: async (uri) => (await scanFromURLAsync(uri, ["qr"])).map(({ data }) => data),
};
