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

type EntryCardProps = { entry: EventEntryDetail; isLarge?: boolean; children?: ReactNode };

export function EntryCard({ entry, isLarge = false, children }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const showMenu = useEntryMenu(entry);
  const isOwnEntry = useAccount().id === entry.user.id;
  const name = entry.user.displayName;

  return (
    <Panel isPadded={false} style={styles.card}>
      <AppPressable
        aria-label={t("photoEvents.photoBy", { name })}
        onPress={() => openPhotoViewer({ mediaIds: [entry.photoId] })}
      >
        <Photo mediaId={entry.photoId} size={isLarge ? "medium" : "small"} style={styles.photo} />
      </AppPressable>
      <View style={styles.badges}>
        {entry.winner && <Pill tone="accentSolid" icon="trophy" label={t("photoEvents.winner")} />}
        {isOwnEntry && <Pill tone="onPhoto" label={t("photoEvents.ownEntry")} />}
      </View>
      <View style={styles.footer}>
        <AppText
          variant={isLarge ? "bodyStrong" : "secondaryStrong"}
          color="text"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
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
  badges: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    gap: spacing.xs,
    pointerEvents: "none",
  },
  footer: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.md },
  name: { flex: 1 },
});
