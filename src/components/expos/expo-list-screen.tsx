import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useUpcomingExpos } from "@/hooks/expos/use-upcoming-expos";

import { ExpoCalendar } from "./expo-calendar";

export function ExpoListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useUpcomingExpos();

  return (
    <Screen>
      <ScreenHeader title={t("expos.title")} />
      <ExpoCalendar
        query={query}
        onSelect={({ id }) => router.navigate({ pathname: "/expos/[id]", params: { id } })}
        emptyState={
          <EmptyState
            illustration="terrarium"
            title={t("expos.empty.title")}
            message={t("expos.empty.message")}
          />
        }
      />
    </Screen>
  );
}
