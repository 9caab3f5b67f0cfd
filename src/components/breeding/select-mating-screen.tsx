import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

import { MatingList } from "./mating-list";

/** The first step of a new clutch whose mating is not known yet. */
export function SelectMatingScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("breeding.form.selectMating")} backIcon="close" />
      <MatingList
        onAdd={() => router.replace("/matings/new")}
        onSelect={(matingId) => router.setParams({ matingId })}
      />
    </Screen>
  );
}
