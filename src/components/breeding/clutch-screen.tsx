import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/errors";
import type { ClutchDetail } from "@/api/generated";
import { AnimalLimitNotice } from "@/components/animals/animal-limit-notice";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button, type ButtonAction } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { Pill } from "@/components/ui/pill";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { spacing } from "@/constants/theme";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useAnimalQuota } from "@/hooks/animals/use-animal-quota";
import { useClutch } from "@/hooks/breeding/use-breeding-queries";
import { useClutchActions } from "@/hooks/breeding/use-clutch-actions";
import { useHatchlings } from "@/hooks/breeding/use-hatchlings";
import { getClutchBadge, getClutchKind, getClutchTitle } from "@/utils/breeding";

import { ClutchFacts } from "./clutch-facts";
import { ClutchProgressPanel } from "./clutch-progress-panel";
import { HatchlingsSection } from "./hatchlings-section";
import { NoteSection } from "./note-section";
import { PairRow } from "./pair-row";

const SKELETON = (
  <ScrollContent>
    <SkeletonLayout
      rows={[{ height: 74 }, { height: 304 }, { height: 66, columnCount: 3 }, { height: 150 }]}
    />
  </ScrollContent>
);

export function ClutchScreen({ clutchId }: { clutchId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useClutch(clutchId);

  return (
    <Screen>
      {(!query.data || isNotFoundError(query.error)) && (
        <ScreenHeader title={t("breeding.clutch.fallbackTitle")} />
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {(clutch) => (
          <ClutchOverview
            clutch={clutch}
            onRefresh={() => Promise.all([query.refetch(), syncAnimals()])}
          />
        )}
      </QueryView>
    </Screen>
  );
}

type ClutchOverviewProps = { clutch: ClutchDetail; onRefresh: () => unknown };

function ClutchOverview({ clutch, onRefresh }: ClutchOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { showMenu, openHatchSheet, openHatchlingsSheet, openMating } = useClutchActions(clutch);
  const { hatchlings, canList, hasListedSibling, isCopying, listNextHatchling } = useHatchlings(
    clutch,
    router.navigate,
  );
  const { mating } = clutch;
  const missingSlotCount = clutch.missingProfileCount - useAnimalQuota().freeSlotCount;

  function getNextStep(): ButtonAction | null {
    if (clutch.status === "incubating")
      return { label: t("breeding.hatch.title"), onPress: openHatchSheet };
    if (clutch.actions.includes("create_profiles")) {
      return {
        label: t(`breeding.${getClutchKind(clutch)}.createProfiles`),
        icon: "family-tree",
        onPress: openHatchlingsSheet,
      };
    }
    if (!canList) return null;
    return {
      label: t(hasListedSibling ? "breeding.hatchlings.listNext" : "breeding.hatchlings.list"),
      icon: "tag-outline",
      isLoading: isCopying,
      onPress: listNextHatchling,
    };
  }
  const nextStep = getNextStep();

  return (
    <>
      <ScreenHeader
        title={getClutchTitle(clutch)}
        actions={<IconButton icon="dots-horizontal" label={t("common.more")} onPress={showMenu} />}
      />
      <ScrollContent gap={spacing.md} onRefresh={onRefresh}>
        <ListGroup>
          <PairRow
            mating={mating}
            accessory={<Pill {...getClutchBadge(clutch)} />}
            onPress={openMating}
          />
        </ListGroup>
        {clutch.missingProfileCount > 0 && missingSlotCount > 0 && (
          <AnimalLimitNotice
            message={t("breeding.hatchlings.overLimit", { count: missingSlotCount })}
          />
        )}
        <ClutchProgressPanel clutch={clutch} />
        <HatchlingsSection hatchlings={hatchlings} />
        <ClutchFacts clutch={clutch} />
        <NoteSection note={clutch.note} />
      </ScrollContent>
      {nextStep && (
        <BottomBar>
          <Button {...nextStep} />
        </BottomBar>
      )}
    </>
  );
}
