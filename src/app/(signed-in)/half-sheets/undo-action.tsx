import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ModeratorGuard } from "@/components/moderation/moderator-guard";
import { UndoSheet, type UndoTarget } from "@/components/moderation/undo-sheet";

export default function UndoActionRoute(): ReactElement {
  const { entryId, action } = useLocalSearchParams<UndoTarget>();
  return (
    <ModeratorGuard>
      <UndoSheet entryId={entryId} action={action} />
    </ModeratorGuard>
  );
}
