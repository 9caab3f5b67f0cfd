import type { ReactElement } from "react";

import type { ExpoDetail } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { formatExpoDates, formatExpoOpeningTimes } from "@/utils/expo-schedule";
import { joinLabels } from "@/utils/join-text";
import { formatPinLocation } from "@/utils/map-pins";

import { ExpoDateTile } from "./expo-date-tile";

export function ExpoRow({
  expo,
  onPress,
}: {
  expo: ExpoDetail;
  onPress: () => void;
}): ReactElement {
  const openingTimes = formatExpoOpeningTimes(expo);
  const location = formatPinLocation(expo);

  return (
    <ListRow
      aria-label={joinLabels(expo.name, formatExpoDates(expo), openingTimes, location)}
      leading={<ExpoDateTile date={expo.date} />}
      title={expo.name}
      titleLineCount={3}
      subtitle={`${openingTimes}\n${location}`}
      onPress={onPress}
    />
  );
}
