import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PhotoEventDetail } from "@/api/generated";
import { ChannelThumbnail } from "@/components/community/channel-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Columns } from "@/components/ui/columns";
import { FactTile } from "@/components/ui/fact-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { Section } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { openChannel } from "@/hooks/community/community-routes";
import { useNow } from "@/hooks/use-now";
import { getChannelName } from "@/utils/community";
import { formatCalendarDate } from "@/utils/format-date";
import { formatDecimal } from "@/utils/format-number";
import { EVENT_STATUS_TONES, formatEventStatus } from "@/utils/photo-events";

export function EventHeadline({ event }: { event: PhotoEventDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const winningPhotoId = event.winningEntry?.photoId;

  return (
    <>
      <View style={styles.text}>
        <Pill tone={EVENT_STATUS_TONES[event.status]} label={formatEventStatus(event, now)} />
        <AppText role="heading" variant="detailTitle">
          {event.theme}
        </AppText>
        {event.description !== "" && <AppText color="textSecondary">{event.description}</AppText>}
      </View>
      <Columns>
        <FactTile label={t("photoEvents.lastDay")} value={formatCalendarDate(event.lastDay)} />
        <FactTile label={t("photoEvents.photos")} value={formatDecimal(event.entryCount)} />
      </Columns>
      <ListGroup>
        <ListRow
          leading={<ChannelThumbnail channel={event.channel} photoId={winningPhotoId} />}
          title={getChannelName(event.channel)}
          subtitle={winningPhotoId ? t("photoEvents.awardedPrize") : t("photoEvents.prize")}
          onPress={() => openChannel(event.channel.id)}
        />
      </ListGroup>
      {event.entryCount > 0 && <Section caption={t("photoEvents.entries")} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
