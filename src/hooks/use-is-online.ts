import { useValue } from "@legendapp/state/react";

import { connection$ } from "@/state/connection";

export function useIsOnline(): boolean {
  return useValue(() => connection$.hasNetwork.get() && connection$.isServerReachable.get());
}
