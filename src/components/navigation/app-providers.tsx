import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/api/query-client";
import { persistOptions } from "@/api/query-persistence";
import { MenuSheetHost } from "@/components/ui/menu-sheet";
import { ToastHost } from "@/components/ui/toast";

import { SystemThemeProvider } from "./system-theme-provider";

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Solway_700Bold,
    Solway_800ExtraBold,
    SpaceMono_700Bold,
    ...MaterialCommunityIcons.font,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SystemThemeProvider>
            {children}
            <MenuSheetHost />
            <ToastHost />
          </SystemThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
