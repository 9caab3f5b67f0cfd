import { useMutation } from "@tanstack/react-query";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useTranslation } from "react-i18next";

import { getNearestPostcode } from "@/api/generated";
import { useAccount } from "@/hooks/use-account";

type PostcodeResult = { postcode: string; fallbackReason?: "denied" | "unavailable" };

/** Rounds to about 1 km, so that the exact position never leaves the device. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

async function findDevicePostcode(fallbackPostcode: string): Promise<PostcodeResult> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { postcode: fallbackPostcode, fallbackReason: "denied" };

    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const { data } = await getNearestPostcode({
      query: { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) },
    });
    return { postcode: data.postcode };
  } catch {
    return { postcode: fallbackPostcode, fallbackReason: "unavailable" };
  }
}

type DevicePostcodeResult = {
  requestPostcode: () => void;
  isLocating: boolean;
  fallbackNote: string | undefined;
  clearFallbackNote: () => void;
};

/** `requestPostcode` passes the device's postcode to `onPostcode`, or else the profile's. */
export function useDevicePostcode(onPostcode: (postcode: string) => void): DevicePostcodeResult {
  const { t } = useTranslation();
  const account = useAccount();
  const mutation = useMutation({
    mutationFn: findDevicePostcode,
    onSuccess: ({ postcode }) => onPostcode(postcode),
  });
  const fallbackReason = mutation.data?.fallbackReason;

  return {
    requestPostcode: () => mutation.mutate(account.postcode),
    isLocating: mutation.isPending,
    fallbackNote: fallbackReason && t(`market.location.${fallbackReason}`),
    clearFallbackNote: mutation.reset,
  };
}
