import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Keyboard } from "react-native";

import { i18n } from "@/i18n";
import type { Dialogs } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";

import type { CroppedPhoto } from "./crop-photo";
import { cropRequest, type CropAspect, type SourcePhoto } from "./photo-requests";

type PickOptions = { aspect: CropAspect; limit?: number };

type PhotoPicker = {
  /** Resolves to at most `limit` cropped photos, and to none if the user cancels. */
  pickPhotos: (options: PickOptions) => Promise<CroppedPhoto[]>;
  /** For documents only. The photos keep their original format, which can be HEIC. */
  pickUncroppedPhotos: (limit: number) => Promise<SourcePhoto[]>;
};

function selectSource(dialogs: Dialogs): Promise<"camera" | "gallery" | null> {
  return new Promise((resolve) => {
    dialogs.showMenu({
      title: i18n.t("media.picker.title"),
      actions: [
        {
          label: i18n.t("media.picker.camera"),
          icon: "camera-outline",
          onSelect: () => resolve("camera"),
        },
        {
          label: i18n.t("media.picker.gallery"),
          icon: "image-multiple-outline",
          onSelect: () => resolve("gallery"),
        },
      ],
      onCancel: () => resolve(null),
    });
  });
}

// The system's gallery picker needs no permission.
async function selectGalleryPhotos(limit: number): Promise<SourcePhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // The document picker of older Android versions ignores `selectionLimit`.
  if (assets && assets.length > limit) {
    showToast(i18n.t("media.picker.limitExceeded", { limit }), "info");
  }
  return assets?.slice(0, limit) ?? [];
}

async function selectSourcePhotos(dialogs: Dialogs, limit: number): Promise<SourcePhoto[]> {
  const source = await selectSource(dialogs);
  if (source === null) return [];
  if (source === "gallery") return selectGalleryPhotos(limit);

  const permission = await requestCameraPermissionsAsync();
  if (permission.granted) return (await launchCameraAsync()).assets ?? [];

  const isGalleryAccepted = await dialogs.confirm({
    title: i18n.t("media.picker.cameraDenied.title"),
    message: i18n.t("media.picker.cameraDenied.message"),
    confirmLabel: i18n.t("media.picker.gallery"),
  });
  return isGalleryAccepted ? selectGalleryPhotos(limit) : [];
}

/** The picker reports no size for a file that it cannot decode. */
function removeUnreadablePhotos(photos: SourcePhoto[]): SourcePhoto[] {
  const readablePhotos = photos.filter((photo) => photo.width > 0 && photo.height > 0);
  if (readablePhotos.length < photos.length) showToast(i18n.t("media.picker.failed"), "danger");
  return readablePhotos;
}

export function usePhotoPicker(): PhotoPicker {
  const { dialogs, crashReporter } = useServices();

  const reportPickerError = (error: unknown): SourcePhoto[] => {
    crashReporter.reportError(error);
    showToast(i18n.t("media.picker.failed"), "danger");
    return [];
  };

  const pickUncroppedPhotos = (limit: number) => {
    Keyboard.dismiss();
    return selectSourcePhotos(dialogs, limit).then(removeUnreadablePhotos, reportPickerError);
  };

  const pickPhotos = async ({ aspect, limit = 1 }: PickOptions) => {
    const photos = await pickUncroppedPhotos(limit);
    const croppedPhotos: CroppedPhoto[] = [];
    if (photos.length > 0) {
      await cropRequest.open({
        photos,
        aspect,
        onPhotoCropped: (photo) => croppedPhotos.push(photo),
      });
    }
    return croppedPhotos;
  };

  return { pickPhotos, pickUncroppedPhotos };
}
