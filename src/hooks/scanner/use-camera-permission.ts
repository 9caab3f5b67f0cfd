import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/services/services-context";

/** Asks for the camera on mount. Returns whether it is granted, or `null` until that is known. */
export function useCameraPermission(): boolean | null {
  const { qrScanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    qrScanner.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [qrScanner]);

  // The user may return from granting it in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void qrScanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return isGranted;
}
