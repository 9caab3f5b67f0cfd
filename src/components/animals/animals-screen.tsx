import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AccountButton } from "@/components/account/account-button";
import { BreedingSegment } from "@/components/breeding/breeding-segment";
import { IconButton } from "@/components/ui/icon-button";
import { PageHeader } from "@/components/ui/page-header";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { spacing } from "@/constants/theme";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { acceptsRecords } from "@/utils/animal";
import { isDue } from "@/utils/feeding-schedule";
import { formatDecimal } from "@/utils/format-number";
import { joinDetails } from "@/utils/join-text";

import { AnimalList } from "./animal-list";
import { DueList } from "./due-list";

const CARD_SKELETONS = { height: 216, columnCount: 2 };
const SKELETONS_BY_SEGMENT = {
  animals: (
    <SkeletonLayout rows={[{ height: 44 }, CHIP_SKELETONS, CARD_SKELETONS, CARD_SKELETONS]} />
  ),
  due: <SkeletonLayout rows={[{ height: 80 }, { height: 64 }]} listRowCount={5} />,
};

type AnimalsScreenProps = { segment: "animals" | "due" | "breeding" };

export function AnimalsScreen({ segment }: AnimalsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { animals, query } = useScheduledAnimals();
  const activeAnimals = animals?.filter((animal) => !animal.archived) ?? [];
  const dueCount = activeAnimals.filter((animal) => isDue(animal)).length;

  return (
    <Screen>
      <PageHeader
        title={t("common.tabs.animals")}
        actions={
          <>
            <IconButton
              icon="qrcode-scan"
              label={t("animals.scan")}
              onPress={() => router.navigate("/scan")}
            />
            <AccountButton />
          </>
        }
      />
      <SegmentedControl
        options={[
          { value: "animals", label: t("animals.segments.animals") },
          {
            value: "due",
            label: joinDetails(t("animals.segments.due"), dueCount > 0 && formatDecimal(dueCount)),
          },
          { value: "breeding", label: t("breeding.segment") },
        ]}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
        style={styles.segments}
      />
      {!animals && segment !== "breeding" && (
        <ScrollContent>
          <QueryFallback query={query} skeleton={SKELETONS_BY_SEGMENT[segment]} />
        </ScrollContent>
      )}
      {animals && segment === "animals" && (
        <AnimalList animals={activeAnimals} archivedCount={animals.length - activeAnimals.length} />
      )}
      {animals && segment === "due" && <DueList animals={animals.filter(acceptsRecords)} />}
      {segment === "breeding" && <BreedingSegment />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
