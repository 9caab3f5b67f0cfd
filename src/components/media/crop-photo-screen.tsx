import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextButton } from "@/components/ui/text-button";
import { colors, spacing } from "@/constants/theme";
import { useCropEditor } from "@/hooks/media/use-crop-editor";
import { useCropQueue, type CropStep } from "@/hooks/media/use-crop-queue";

import { CropCanvas } from "./crop-canvas";

export function CropPhotoScreen(): ReactElement {
  const step = useCropQueue();

  return step ? <CropEditor key={step.index} step={step} /> : <Redirect href="/" />;
}

function CropEditor({ step }: { step: CropStep }): ReactElement {
  const { t } = useTranslation();
  const editor = useCropEditor(step);
  const position = step.index + 1;
  const hasSeveralPhotos = step.photoCount > 1;

  return (
    <Screen>
      {/* The back swipe would compete with dragging the photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader
        backIcon="close"
        title={t("media.crop.title")}
        subtitle={
          hasSeveralPhotos
            ? t("media.photoPosition", { position, total: step.photoCount })
            : undefined
        }
        actions={
          hasSeveralPhotos && (
            <TextButton
              label={t("media.crop.skip")}
              disabled={editor.isSaving}
              onPress={step.onSkip}
            />
          )
        }
      />
      <View testID="crop-canvas" onLayout={editor.onCanvasLayout} style={styles.canvas}>
        {editor.canvasSize && editor.bounds && (
          <CropCanvas
            uri={step.photo.uri}
            rotationDegrees={editor.rotationDegrees}
            size={editor.canvasSize}
            bounds={editor.bounds}
            transform={editor.transform}
          />
        )}
      </View>
      <BottomBar style={styles.bottomBar}>
        <AppText variant="secondary" align="center">
          {t("media.crop.hint")}
        </AppText>
        {step.aspect === "optional" && (
          <SegmentedControl
            label={t("media.crop.ratio")}
            options={[
              { value: true, label: t("media.crop.originalRatio") },
              { value: false, label: "4:3" },
            ]}
            value={editor.isOriginalRatio}
            onChange={editor.selectRatio}
          />
        )}
        <View style={styles.tools}>
          <Button
            isCompact
            variant="secondary"
            icon="rotate-right"
            label={t("media.crop.rotate")}
            onPress={editor.rotatePhoto}
            style={styles.rotateButton}
          />
          <IconButton
            icon="magnify-minus-outline"
            label={t("media.crop.zoomOut")}
            onPress={editor.zoomOut}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t("media.crop.zoomIn")}
            onPress={editor.zoomIn}
          />
        </View>
        <Button
          label={t("media.crop.confirm")}
          isLoading={editor.isSaving}
          onPress={editor.confirmCrop}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.dark.background },
  bottomBar: { gap: spacing.md },
  tools: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rotateButton: { marginRight: "auto" },
});
