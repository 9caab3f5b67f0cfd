import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";

export function ScientificName({ name }: { name: string }): ReactElement {
  return (
    <AppText variant="secondary" isItalic>
      {name}
    </AppText>
  );
}
