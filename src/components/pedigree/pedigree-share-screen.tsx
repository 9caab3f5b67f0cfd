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
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import { useAnimal } from "@/hooks/animals/use-animals";
import { usePedigreeShare } from "@/hooks/pedigree/use-pedigree-share";
import { getAnimalIllustration, type OwnAnimal } from "@/utils/animal";
import { formatMorphAndYear } from "@/utils/pedigree";

const QR_CODE_SIZE = 208;

export function PedigreeShareScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const animal = useAnimal(animalId);

  return (
    <Screen>
      <ScreenHeader
        title={t("pedigree.share.title")}
        subtitle={animal?.shareToken ? undefined : animal?.name}
      />
      {animal ? (
        <ShareContent animal={animal} />
      ) : (
        <ScrollContent>
          <AnimalFallback skeleton={<SkeletonLayout rows={[{ height: 400 }]} listRowCount={2} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function ShareContent({ animal }: { animal: OwnAnimal }): ReactElement {
  const { t } = useTranslation();
  const { url, createAction, linkAction, labelAction, withdrawAction } = usePedigreeShare(animal);
  const { name, shareToken } = animal;

  return (
    <>
      <ScrollContent gap={spacing.md}>
        {shareToken ? (
          <Panel style={styles.codePanel}>
            <View>
              <AppText variant="title" align="center" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="secondary" align="center" numberOfLines={2}>
                {formatMorphAndYear(animal)}
              </AppText>
            </View>
            <QrCode value={url} size={QR_CODE_SIZE} label={t("pedigree.share.qrCode", { name })} />
            <AppText variant="secondary" align="center">
              {t("pedigree.share.scanHint")}
            </AppText>
            <Button {...labelAction} variant="secondary" isCompact />
          </Panel>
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
              shareToken ? () => router.navigate(`/share/pedigree/${shareToken}`) : undefined
            }
          />
          <ListRow
            icon="lock-outline"
            title={t("pedigree.share.hiddenTitle")}
            subtitle={t("pedigree.share.hiddenMessage")}
          />
        </ListGroup>
        {!!shareToken && <TextButton {...withdrawAction} color="danger" />}
      </ScrollContent>
      <BottomBar>
        <Button {...(shareToken ? linkAction : createAction)} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: { gap: spacing.md },
});
