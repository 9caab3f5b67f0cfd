import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useCameraPermission } from "@/hooks/scanner/use-camera-permission";
import { useScanner } from "@/hooks/scanner/use-scanner";
import { useServices } from "@/services/services-context";

import { Viewfinder } from "./viewfinder";

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { Camera, openPermissionSettings } = useServices().qrScanner;
  const isGranted = useCameraPermission();
  const { isFocused, failure, handleScan, scanGalleryImage, isScanningImage } = useScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isDenied = isGranted === false;

  return (
    <Screen>
      <ScreenHeader
        title={t("scanner.title")}
        actions={
          isGranted && (
            <IconButton
              icon="flashlight"
              label={t("scanner.torch")}
              isActive={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      {isDenied ? (
        <ScrollContent>
          <EmptyState
            illustration="chameleon"
            title={t("scanner.denied.title")}
            message={t("scanner.denied.message")}
            secondaryAction={{
              label: t("scanner.denied.openSettings"),
              onPress: openPermissionSettings,
            }}
          />
        </ScrollContent>
      ) : (
        <Viewfinder>
          {isGranted && isFocused && <Camera isTorchOn={isTorchOn} onScan={handleScan} />}
        </Viewfinder>
      )}
      <BottomBar>
        {failure && (
          <Notice
            tone="danger"
            title={t(`scanner.failures.${failure}.title`)}
            message={t(`scanner.failures.${failure}.message`)}
          />
        )}
        <Button
          label={t("media.picker.gallery")}
          icon="image-multiple-outline"
          variant={isDenied ? "accent" : "secondary"}
          isLoading={isScanningImage}
          onPress={scanGalleryImage}
        />
      </BottomBar>
    </Screen>
  );
}
