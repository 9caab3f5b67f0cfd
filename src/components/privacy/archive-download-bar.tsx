import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExportDetail } from "@/api/generated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useArchiveDownload } from "@/hooks/privacy/use-archive-download";

export function ArchiveDownloadBar({ archive }: { archive: ExportDetail }): ReactElement {
  const { t } = useTranslation();
  const { isDownloading, progress, downloadArchive } = useArchiveDownload(archive);

  return (
    <>
      {isDownloading && <ProgressBar progress={progress} label={t("privacy.export.progress")} />}
      <BottomBar>
        <Button
          label={t("privacy.export.download")}
          icon="tray-arrow-down"
          isLoading={isDownloading}
          onPress={downloadArchive}
        />
      </BottomBar>
    </>
  );
}
