import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EventEntryDetail } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { useEntryMenu } from "@/hooks/photo-events/use-entry-actions";
import { useAccount } from "@/hooks/use-account";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

type EntryCardProps = {
  entry: EventEntryDetail;
  /** The entries that the photo viewer pages through, including `entry`. */
  gallery?: EventEntryDetail[];
  isLarge?: boolean;
  children?: ReactNode;
};

export function EntryCard({
  entry,
  gallery = [entry],
  isLarge = false,
  children,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const showMenu = useEntryMenu(entry);
  const isOwnEntry = useAccount().id === entry.user.id;
  const name = entry.user.displayName;

  const openGallery = () =>
    openPhotoViewer({
      mediaIds: gallery.map(({ photoId }) => photoId),
      initialIndex: gallery.findIndex(({ id }) => id === entry.id),
    });

  return (
    <Panel isPadded={false} style={styles.card}>
      <AppPressable aria-label={t("photoEvents.photoBy", { name })} onPress={openGallery}>
        <Photo mediaId={entry.photoId} size={isLarge ? "medium" : "small"} style={styles.photo} />
      </AppPressable>
      {entry.winner && (
        <Pill
          tone="accentSolid"
          icon="trophy"
          label={t("photoEvents.winner")}
          style={styles.badge}
        />
      )}
      <View style={styles.footer}>
        <AppText
          variant={isLarge ? "bodyStrong" : "secondaryStrong"}
          color={isOwnEntry ? "accentText" : "text"}
          numberOfLines={2}
          style={styles.name}
        >
          {isOwnEntry ? t("photoEvents.ownEntry") : name}
        </AppText>
        <IconButton
          icon="dots-horizontal"
          variant="ghost"
          label={t("photoEvents.entryActions", { name })}
          onPress={showMenu}
        />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  badge: { position: "absolute", top: spacing.sm, left: spacing.sm, pointerEvents: "none" },
  footer: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.md },
  name: { flex: 1, minWidth: 0 },
});
