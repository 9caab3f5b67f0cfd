import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PhotoEventSummary } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { radii, tones } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/utils/join-text";
import { EVENT_STATUS_TONES, formatEventStatus } from "@/utils/photo-events";

const THUMBNAIL_SIZE = 56;

type EventRowProps = {
  event: PhotoEventSummary;
  /** The line above the status. */
  detail: string;
  onPress: () => void;
};

export function EventRow({ event, detail, onPress }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <ListRow
      leading={
        event.photoId ? (
          <Photo mediaId={event.photoId} style={styles.thumbnail} />
        ) : (
          <IconDisc icon="camera" size={THUMBNAIL_SIZE} />
        )
      }
      title={event.theme}
      titleLineCount={2}
      subtitle={
        <>
          {`${detail}\n`}
          <AppText
            variant="secondaryStrong"
            color={tones[EVENT_STATUS_TONES[event.status]].foreground}
          >
            {joinDetails(
              t("photoEvents.entryCount", { count: event.entryCount }),
              formatEventStatus(event, now),
            )}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});
