import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { useTranslation } from "react-i18next";

import { convertToJpeg } from "@/hooks/media/crop-photo";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useServices } from "@/services/services-context";
import type { LocalFile } from "@/services/upload-part";
import { showToast } from "@/state/toast";

export const PDF_MIME_TYPE = "application/pdf";

/** Resolves to at most `limit` files that the server accepts, and to none if the user cancels. */
export type PickDocuments = (limit: number) => Promise<LocalFile[]>;

async function prepareFile({ uri, name, mimeType }: DocumentPickerAsset): Promise<LocalFile> {
  if (mimeType === PDF_MIME_TYPE) return { uri, name, mimeType };
  return { ...(await convertToJpeg(uri)), name };
}

export function useDocumentPicker(): { pickPhotos: PickDocuments; pickFiles: PickDocuments } {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { pickUncroppedPhotos } = usePhotoPicker();

  const reportFileError = (error: unknown): never[] => {
    crashReporter.reportError(error);
    showToast(t("verification.documents.unreadable"), "danger");
    return [];
  };

  // One at a time, because each decoded photo takes tens of megabytes.
  async function prepareSources<Source>(
    sources: Source[],
    prepareSource: (source: Source) => Promise<LocalFile>,
  ): Promise<LocalFile[]> {
    const files: LocalFile[] = [];
    for (const source of sources) {
      await prepareSource(source).then((file) => files.push(file), reportFileError);
    }
    return files;
  }

  return {
    pickPhotos: async (limit) =>
      prepareSources(await pickUncroppedPhotos(limit), async ({ uri }) => ({
        ...(await convertToJpeg(uri)),
        name: t("verification.documents.photo"),
      })),
    pickFiles: async (limit) => {
      const assets = await getDocumentAsync({
        type: [PDF_MIME_TYPE, "image/*"],
        multiple: true,
      }).then((result) => result.assets ?? [], reportFileError);
      if (assets.length > limit) showToast(t("verification.documents.limitExceeded"), "info");
      return prepareSources(assets.slice(0, limit), prepareFile);
    },
  };
}
