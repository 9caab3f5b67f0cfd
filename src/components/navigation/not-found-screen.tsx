import type { ReactElement } from "react";

import { NotFoundState } from "@/components/ui/not-found-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <NotFoundState />
    </Screen>
  );
}
