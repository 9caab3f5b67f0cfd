import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ModeratorGuard } from "./moderator-guard";

export function ModerationStack(): ReactElement {
  return (
    <ModeratorGuard>
      <Stack screenOptions={{ headerShown: false }} />
    </ModeratorGuard>
  );
}
