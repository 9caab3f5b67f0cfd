import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import type { PostcodeLocation } from "@/api/generated";
import { useAccount } from "@/hooks/use-account";
import { useDevicePostcode } from "@/hooks/use-device-postcode";
import { usePostcodeQuery } from "@/hooks/use-postcode-query";

type MapOriginResult = {
  origin: PostcodeLocation | undefined;
  profileQuery: UseQueryResult<PostcodeLocation>;
  isLocating: boolean;
  fallbackNote: string | undefined;
  dismissFallbackNote: () => void;
  locateDevice: () => void;
};

/** The center of the device's postcode, or of the profile's while the device has no location. */
export function useMapOrigin(): MapOriginResult {
  const account = useAccount();
  const [devicePostcode, setDevicePostcode] = useState("");
  const [isUserRequest, setIsUserRequest] = useState(false);
  const device = useDevicePostcode(setDevicePostcode);
  const profileQuery = usePostcodeQuery(account.postcode);
  const deviceQuery = usePostcodeQuery(device.fallbackNote ? "" : devicePostcode);

  const requestInitialPostcode = useEffectEvent(() => device.requestPostcode());
  useEffect(() => requestInitialPostcode(), []);

  return {
    origin: deviceQuery.data ?? profileQuery.data,
    profileQuery,
    isLocating: isUserRequest && device.isLocating,
    fallbackNote: isUserRequest ? device.fallbackNote : undefined,
    dismissFallbackNote: () => setIsUserRequest(false),
    locateDevice: () => {
      setIsUserRequest(true);
      device.requestPostcode();
    },
  };
}
