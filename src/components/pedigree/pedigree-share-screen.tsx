import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimalFallback } from "@/components/animals/animal-fallback";
import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { QrCode } from "@/components/ui/qr-code";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { usePedigreeShare } from "@/hooks/pedigree/use-pedigree-share";
import { getAnimalIllustration, type OwnAnimal } from "@/utils/animal";
import { formatMorphAndYear } from "@/utils/pedigree";

const QR_CODE_SIZE = 232;

export function PedigreeShareScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const {
    query,
    animal,
    share,
    isCreating,
    isWithdrawing,
    createShare,
    shareLink,
    confirmWithdrawal,
  } = usePedigreeShare(animalId);

  if (!animal || !share) {
    const skeleton = (
      <View accessible role="progressbar" aria-label={t("ui.loading")}>
        <Skeleton height={380} radius={radii.panel} />
      </View>
    );
    return (
      <Screen>
        <ScreenHeader title={t("pedigree.share.title")} />
        <ScrollContent>
          {animal ? (
            <QueryFallback query={query} skeleton={skeleton} />
          ) : (
            <AnimalFallback skeleton={skeleton} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const { url, token } = share;
  return (
    <Screen>
      <ScreenHeader title={t("pedigree.share.title")} subtitle={url ? undefined : animal.name} />
      <ScrollContent>
        {url ? (
          <QrCodePanel animal={animal} url={url} />
        ) : (
          <EmptyState
            illustration={getAnimalIllustration(animal)}
            title={t("pedigree.share.privateTitle")}
            message={t("pedigree.share.privateMessage")}
          />
        )}
        <ListGroup>
          <ListRow
            icon="eye-outline"
            title={t("pedigree.share.visibleTitle")}
            subtitle={t("pedigree.share.visibleMessage")}
            onPress={
              token
                ? () => router.navigate({ pathname: "/share/pedigree/[token]", params: { token } })
                : undefined
            }
          />
          <ListRow
            icon="lock-outline"
            title={t("pedigree.share.hiddenTitle")}
            subtitle={t("pedigree.share.hiddenMessage")}
          />
        </ListGroup>
      </ScrollContent>
      <BottomBar>
        {url ? (
          <>
            <Button
              label={t("pedigree.share.shareLink")}
              icon="share-variant-outline"
              onPress={() => shareLink(url)}
            />
            <Button
              label={t("pedigree.share.withdraw")}
              variant="ghost"
              isCompact
              isLoading={isWithdrawing}
              onPress={confirmWithdrawal}
            />
          </>
        ) : (
          <Button
            label={t("pedigree.share.create")}
            icon="qrcode"
            isLoading={isCreating}
            onPress={createShare}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

function QrCodePanel({ animal, url }: { animal: OwnAnimal; url: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel style={styles.panel}>
      <View>
        <AppText variant="title" align="center" numberOfLines={2}>
          {animal.name}
        </AppText>
        <AppText variant="secondary" align="center" numberOfLines={2}>
          {formatMorphAndYear(animal)}
        </AppText>
      </View>
      <QrCode
        value={url}
        size={QR_CODE_SIZE}
        label={t("pedigree.share.qrCode", { name: animal.name })}
      />
      <AppText variant="secondary" align="center">
        {t("pedigree.share.scanHint")}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
