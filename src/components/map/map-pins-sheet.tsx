import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MapBounds, MapPin } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Sheet } from "@/components/ui/sheet";
import { useMapPins } from "@/hooks/map/use-map-pins";
import { formatPinLocation, getPinHref, getPinSubject } from "@/utils/map-pins";

import { PinPreview } from "./pin-preview";
import { PinRow } from "./pin-row";

function openPin(pin: MapPin): void {
  router.replace(getPinHref(pin));
}

/** Previews the only pin inside `bounds`, or lists several. */
export function MapPinsSheet({ bounds }: { bounds: MapBounds }): ReactElement {
  const { t } = useTranslation();
  const query = useMapPins(bounds);
  const [firstPin, secondPin] = query.data?.pages[0]?.items ?? [];
  const location = firstPin && formatPinLocation(getPinSubject(firstPin));

  if (firstPin && !secondPin) {
    return (
      <Sheet
        title={t(`map.preview.${firstPin.layer}.title`)}
        subtitle={firstPin.layer === "expos" ? undefined : location}
        footer={
          <Button
            label={t(`map.preview.${firstPin.layer}.action`)}
            onPress={() => openPin(firstPin)}
          />
        }
      >
        <PinPreview pin={firstPin} onPress={() => openPin(firstPin)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("map.pins.title")} subtitle={location} isScrollable={false}>
      <PagedList
        query={query}
        isGrouped
        getItemKey={(pin) => getPinSubject(pin).id}
        getItemType={(pin) => pin.layer}
        renderItem={(pin) => <PinRow pin={pin} onPress={() => openPin(pin)} />}
        emptyState={
          <EmptyState
            isCompact
            illustration="chameleon"
            title={t("map.pins.empty.title")}
            message={t("map.pins.empty.message")}
          />
        }
      />
    </Sheet>
  );
}
