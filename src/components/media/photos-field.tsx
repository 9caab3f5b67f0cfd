import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "@/components/form/field-frame";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePhotosField, type PhotosFieldOptions } from "@/hooks/media/use-photos-field";
import { useTheme } from "@/hooks/use-theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

import { DraggableCell } from "./draggable-cell";
import { PhotoThumbnail } from "./photo-thumbnail";

const COLUMN_COUNT = 3;

type PhotosFieldProps = PhotosFieldOptions & { label?: string; hint?: string };

/** Picks, crops and uploads photos. Its value is a `FormPhoto[]`, validated by `photosSchema`. */
export function PhotosField({ label, hint, ...options }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const field = usePhotosField(options);
  const { purpose, limit, onLimitReached } = options;
  const photoCount = field.photos.length;
  const isEmpty = photoCount === 0;
  const addLabel = limit === 1 ? t("media.picker.title") : t("media.field.add");

  return (
    <FieldFrame
      label={label}
      hint={photoCount > 1 ? t("media.field.reorderHint") : hint}
      error={field.error}
      counter={limit > 1 ? `${photoCount} / ${limit}` : undefined}
    >
      <View style={styles.grid}>
        {field.photos.map((photo, index) => (
          <DraggableCell
            key={photo.key}
            index={index}
            cellCount={photoCount}
            columnCount={COLUMN_COUNT}
            onDrop={(targetIndex) => field.movePhoto(photo.key, targetIndex)}
            style={[styles.cell, purpose === "event" && styles.fullWidth]}
          >
            <PhotoThumbnail
              photo={photo}
              index={index}
              photoCount={photoCount}
              hasCover={purpose === "listing" || purpose === "animal"}
              progress={field.getProgress(photo)}
              onMove={(targetIndex) => field.movePhoto(photo.key, targetIndex)}
              onRetry={field.retryUploads}
              onRemove={() => field.removePhoto(photo.key)}
            />
          </DraggableCell>
        ))}
        {(!field.isFull || onLimitReached) && (
          <View style={[styles.cell, isEmpty && styles.fullWidth]}>
            <AppPressable
              aria-label={addLabel}
              onPress={field.addPhotos}
              style={[
                styles.addButton,
                isEmpty ? styles.largeAddButton : styles.smallAddButton,
                { backgroundColor: colors.surface, borderColor: colors.borderStrong },
              ]}
            >
              <Icon
                name={field.isFull ? "lock-outline" : "camera-plus-outline"}
                size={isEmpty ? 32 : 26}
                color={field.isFull ? "textSecondary" : "accentText"}
              />
              {isEmpty && (
                <AppText variant="bodyStrong" color="accentText">
                  {addLabel}
                </AppText>
              )}
            </AppPressable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  // Rounded down, because a row that exceeds 100% by a rounding error wraps its last cell.
  cell: { width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`, padding: spacing.xs },
  fullWidth: { width: "100%" },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
  },
  largeAddButton: { paddingVertical: spacing.xl, borderRadius: radii.panel },
  smallAddButton: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
});
