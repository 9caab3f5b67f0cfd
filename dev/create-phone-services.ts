import { createNativeServices } from "@/services/native/create-native-services";
import type { Services } from "@/services/services";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import { getDevApiUrl } from "./api-url";
import { fakeBilling } from "./fake-billing";
import { emitFakeChatPush } from "./fake-push";

export function createPhoneServices(): Services {
  const services = createNativeServices(getDevApiUrl(Constants.expoConfig?.hostUri ?? "localhost"));
  void registerDevMenuItems([
    { name: "Emit a chat push", callback: () => void emitFakeChatPush(services.push) },
  ]);
  return { ...services, billing: fakeBilling };
}
