/* eslint-disable @typescript-eslint/no-require-imports */
import { registerApp } from "@/register-app";
import { Platform } from "react-native";

// `require` is lazy, so a browser never evaluates the native modules.
if (Platform.OS === "web") {
  const { createPreviewServices } =
    require("./preview/create-preview-services") as typeof import("./preview/create-preview-services");
  registerApp(createPreviewServices());
} else {
  const { createPhoneServices } =
    require("./create-phone-services") as typeof import("./create-phone-services");
  registerApp(createPhoneServices());
}
