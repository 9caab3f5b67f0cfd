import { createNativeServices } from "@/services/native/create-native-services";
import type { Services } from "@/services/services";
import Constants from "expo-constants";

import { getDevApiUrl } from "./api-url";

export function createPhoneServices(): Services {
  return createNativeServices(getDevApiUrl(Constants.expoConfig?.hostUri ?? "localhost"));
}
