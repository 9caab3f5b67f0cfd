import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalFallback } from "@/components/animals/animal-fallback";
import { AnimalLimitNotice } from "@/components/animals/animal-limit-notice";
import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { getOwnSlotAction, showParentMenu } from "@/hooks/pedigree/pedigree-navigation";
import { useOwnPedigree } from "@/hooks/pedigree/use-own-pedigree";
import { useServices } from "@/services/services-context";

import { OffspringSection } from "./offspring-section";
import { PedigreeSkeleton } from "./pedigree-skeleton";
import { PedigreeTree } from "./pedigree-tree";

export function PedigreeScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { query, animal, root, offspring } = useOwnPedigree(animalId);
  const params = { id: animalId };

  if (!animal || !root) {
    return (
      <Screen>
        <ScreenHeader title={t("pedigree.title")} />
        <ScrollContent>
          <AnimalFallback skeleton={<PedigreeSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  const hasLinkedParent = !!(animal.fatherId ?? animal.motherId);
  return (
    <Screen>
      <ScreenHeader
        title={t("pedigree.title")}
        actions={
          !animal.isReadOnly && (
            <IconButton
              icon="pencil-outline"
              label={t("pedigree.editParents")}
              onPress={() => showParentMenu(dialogs, animal)}
            />
          )
        }
      />
      <ScrollContent onRefresh={query.refetch}>
        {animal.isReadOnly && <AnimalLimitNotice message={t("animals.detail.readOnlyMessage")} />}
        <PedigreeTree
          root={root}
          getSlotAction={getOwnSlotAction}
          onRootPress={() => router.navigate({ pathname: "/animals/[id]", params })}
        />
        {(hasLinkedParent || !animal.isReadOnly) && (
          <AppText variant="secondary" align="center">
            {t(hasLinkedParent ? "pedigree.hint" : "pedigree.emptyHint")}
          </AppText>
        )}
        <OffspringSection offspring={offspring} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t("pedigree.shareByQrCode")}
          icon="qrcode"
          onPress={() => router.navigate({ pathname: "/animals/[id]/share", params })}
        />
      </BottomBar>
    </Screen>
  );
}
