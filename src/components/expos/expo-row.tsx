import type { ReactElement } from "react";

import type { ExpoDetail } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { formatExpoDates, formatExpoHours, formatExpoWeekdays } from "@/utils/expo-schedule";
import { formatPinLocation } from "@/utils/map-pins";

import { ExpoDateTile } from "./expo-date-tile";

export function ExpoRow({
  expo,
  onPress,
}: {
  expo: ExpoDetail;
  onPress: () => void;
}): ReactElement {
  const hours = formatExpoHours(expo);
  const location = formatPinLocation(expo);

  return (
    <ListRow
      aria-label={[expo.name, formatExpoDates(expo), hours, location].join(", ")}
      leading={<ExpoDateTile date={expo.date} />}
      title={expo.name}
      titleLineCount={2}
      subtitle={`${formatExpoWeekdays(expo)}, ${hours}\n${location}`}
      onPress={onPress}
    />
  );
}
