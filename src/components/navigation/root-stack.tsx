import { useValue } from "@legendapp/state/react";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { usePushTaps } from "@/hooks/notifications/use-push-taps";
import { session$ } from "@/state/session";

/** Routes outside both groups are reachable with and without a session. */
export function RootStack(): ReactElement {
  const isSignedIn = useValue(session$.userId) !== null;
  usePushTaps();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(signed-out)/welcome" />
        <Stack.Screen name="(signed-out)/sign-in" />
        <Stack.Screen name="(signed-out)/sign-up" />
        <Stack.Screen name="(signed-out)/reset-password" />
      </Stack.Protected>
    </Stack>
  );
}
