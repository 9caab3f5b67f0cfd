import { Redirect, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { colors, spacing } from "@/constants/theme";
import { photoViewerRequest } from "@/hooks/media/photo-requests";

import { PhotoPager } from "./photo-pager";
import { ZoomablePhoto } from "./zoomable-photo";

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const request = photoViewerRequest.useRequest();
  const [isZoomed, setIsZoomed] = useState(false);
  if (!request) return <Redirect href="/" />;

  const { mediaIds, initialIndex, isPrivate, cachePolicy } = request.input;
  const closeViewer = () => request.complete();

  return (
    <View style={styles.screen}>
      {/* The back swipe would compete with paging. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar style="light" />
      <PhotoPager
        mediaIds={mediaIds}
        initialIndex={initialIndex}
        isPagingEnabled={!isZoomed}
        counterStyle={[styles.counter, { bottom: insets.bottom + spacing.xl }]}
        renderPage={(page) => (
          <ZoomablePhoto
            page={page}
            isPrivate={isPrivate}
            cachePolicy={cachePolicy}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onDismiss={closeViewer}
          />
        )}
      />
      <IconButton
        icon="close"
        label={t("ui.close")}
        onPress={closeViewer}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark.background },
  counter: { alignSelf: "center" },
  closeButton: { position: "absolute", left: spacing.gutter },
});
