import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SpeciesSearch } from "@/components/species/species-search";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function SpeciesTableScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("speciesModeration.title")} />
      <SpeciesSearch
        hasChevrons
        onSelect={({ id }) => router.navigate(`/moderation/species/${id}`)}
        floatingButton={
          <FloatingActionButton
            label={t("speciesModeration.new")}
            onPress={() => router.navigate("/moderation/species/new")}
          />
        }
      />
    </Screen>
  );
}
