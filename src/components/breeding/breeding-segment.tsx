import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NoAnimalsState } from "@/components/animals/no-animals-state";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent } from "@/components/ui/scroll-content";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { spacing } from "@/constants/theme";
import { useAnimals } from "@/hooks/animals/use-animals";
import { useBreedingAccess } from "@/hooks/breeding/use-breeding-access";
import { useMatings } from "@/hooks/breeding/use-breeding-queries";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import { BreedingUpgrade } from "./breeding-upgrade";
import { CLUTCH_CARD_SKELETONS, ClutchList } from "./clutch-list";
import { MatingList } from "./mating-list";

const VIEWS = ["incubating", "finished", "matings"] as const;

export function BreedingSegment(): ReactElement {
  const { t } = useTranslation();
  const { hasBreeding, openNewMating } = useBreedingAccess();
  const matingsQuery = useMatings();
  const { animals } = useAnimals();
  const hasMatings = matingsQuery.data?.pages.some(({ items }) => items.length > 0);

  if (hasMatings) return <BreedingLists />;
  if (!hasBreeding && matingsQuery.data) return <BreedingUpgrade />;

  return (
    <ScrollContent onRefresh={matingsQuery.refetch}>
      <QueryView
        query={matingsQuery}
        skeleton={<SkeletonLayout rows={[CHIP_SKELETONS, ...CLUTCH_CARD_SKELETONS]} />}
      >
        {() =>
          animals?.length === 0 ? (
            <NoAnimalsState
              illustration="egg"
              title={t("breeding.empty.title")}
              message={t("breeding.empty.noAnimals")}
            />
          ) : (
            <EmptyState
              illustration="egg"
              title={t("breeding.empty.title")}
              message={t("breeding.empty.message")}
              action={{ label: t("breeding.mating.add"), icon: "plus", onPress: openNewMating }}
            />
          )
        }
      </QueryView>
    </ScrollContent>
  );
}

function BreedingLists(): ReactElement {
  const { t } = useTranslation();
  const { hasBreeding, openNewMating, showProPlan } = useBreedingAccess();
  const [view, setView] = useState<(typeof VIEWS)[number]>("incubating");
  const isLargeText = useIsLargeText();

  const downgradeNotice = !hasBreeding && (
    <Notice
      tone="accent"
      icon="lock-outline"
      title={t("breeding.downgrade.title")}
      message={t("breeding.downgrade.message")}
      action={{ label: t("breeding.upgrade.action"), onPress: showProPlan }}
    />
  );

  return (
    <>
      <View style={styles.views}>
        <ChipRow isWrapping={isLargeText}>
          {VIEWS.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`breeding.views.${name}`)}
              isSelected={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </ChipRow>
      </View>
      {view === "matings" ? (
        <MatingList
          header={downgradeNotice}
          onAdd={openNewMating}
          onSelect={(id) => router.navigate({ pathname: "/matings/[id]", params: { id } })}
        />
      ) : (
        <ClutchList key={view} stage={view} header={downgradeNotice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, marginTop: -spacing.xs, marginBottom: spacing.sm },
});
