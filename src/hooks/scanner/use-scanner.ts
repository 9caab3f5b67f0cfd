import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { launchImageLibraryAsync } from "expo-image-picker";
import { router, useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { getApiUrl } from "@/api/api-url";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useServices } from "@/services/services-context";
import { resolveShareLink } from "@/utils/share-links";

type ScanFailure = "foreignCode" | "noCode" | "unreadableImage";

type ScannerResult = {
  isFocused: boolean;
  failure: ScanFailure | null;
  handleScan: (text: string) => void;
  scanGalleryImage: () => void;
  isScanningImage: boolean;
};

export function useScanner(): ScannerResult {
  const isFocused = useIsFocused();
  const { qrScanner } = useServices();
  const { animals } = useAnimals();
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  // The camera reports a code again on every frame until it unmounts.
  const hasNavigatedRef = useRef(false);

  useEffect(() => {
    if (isFocused) hasNavigatedRef.current = false;
  }, [isFocused]);

  function openFirstShareLink(texts: string[]): void {
    if (hasNavigatedRef.current) return;
    const href = texts.map((text) => resolveShareLink(text, getApiUrl(), animals)).find(Boolean);
    if (!href) {
      setFailure(texts.length > 0 ? "foreignCode" : "noCode");
      return;
    }
    hasNavigatedRef.current = true;
    setFailure(null);
    void notificationAsync(NotificationFeedbackType.Success);
    router.navigate(href);
  }

  const scanImageMutation = useMutation({
    mutationFn: async () => {
      const { assets } = await launchImageLibraryAsync();
      if (assets?.[0]) openFirstShareLink(await qrScanner.decodeImage(assets[0].uri));
    },
    onError: () => setFailure("unreadableImage"),
  });

  return {
    isFocused,
    failure,
    handleScan: (text: string) => openFirstShareLink([text]),
    scanGalleryImage: () => scanImageMutation.mutate(),
    isScanningImage: scanImageMutation.isPending,
  };
}
