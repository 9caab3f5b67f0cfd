import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { DownloadAccountExportData, ExportDetail } from "@/api/generated";
import { useServices } from "@/services/services-context";

const ARCHIVE_PATH: DownloadAccountExportData["url"] = "/account/export/archive";

type ArchiveDownloadResult = {
  isDownloading: boolean;
  progress: number;
  downloadArchive: () => void;
};

export function useArchiveDownload({ fileName, sizeBytes }: ExportDetail): ArchiveDownloadResult {
  const { sharing } = useServices();
  const [byteCount, setByteCount] = useState(0);
  const mutation = useMutation({
    mutationFn: () =>
      sharing.shareFile({
        path: ARCHIVE_PATH,
        name: fileName,
        mimeType: "application/zip",
        onProgress: setByteCount,
      }),
    onSettled: () => setByteCount(0),
  });

  return {
    isDownloading: mutation.isPending,
    progress: sizeBytes ? byteCount / sizeBytes : 0,
    downloadArchive: () => mutation.mutate(),
  };
}
