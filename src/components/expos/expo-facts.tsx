import type { ReactElement } from "react";

import type { ExpoDetail } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { formatExpoDates, formatExpoOpeningTimes } from "@/utils/expo-schedule";
import { formatPinLocation } from "@/utils/map-pins";

export function ExpoFacts({ expo }: { expo: ExpoDetail }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="calendar-blank-outline"
        title={formatExpoDates(expo)}
        subtitle={formatExpoOpeningTimes(expo)}
      />
      <ListRow
        icon="map-marker-outline"
        title={expo.venue}
        subtitle={`${expo.street}\n${formatPinLocation(expo)}`}
      />
    </ListGroup>
  );
}
