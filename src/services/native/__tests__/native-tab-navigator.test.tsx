import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaView } from "react-native-screens/experimental";

import { renderApp } from "@/testing/render-app";

import { NativeTabNavigator } from "../native-tab-navigator";

test("the tabs end above the tab bar on Android and extend behind it on iOS", async () => {
  await renderApp("/", { services: { TabNavigator: NativeTabNavigator } });
  await screen.findByRole("heading", { name: "Markt" });

  const insetTabCount = screen.UNSAFE_queryAllByType(SafeAreaView).length;

  expect(insetTabCount).toBe(Platform.OS === "android" ? 5 : 0);
});
