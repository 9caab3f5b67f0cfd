import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { EXPO_PERIODS, useManagedExpos } from "@/hooks/expos/use-managed-expos";

import { ExpoCalendar } from "./expo-calendar";

export function ManageExposScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, period, setPeriod } = useManagedExpos();
  const options = EXPO_PERIODS.map((value) => ({ value, label: t(`expos.manage.${value}.label`) }));

  return (
    <Screen>
      <ScreenHeader title={t("expos.manage.title")} />
      <ExpoCalendar
        query={query}
        hasFloatingButton
        header={<SegmentedControl options={options} value={period} onChange={setPeriod} />}
        onSelect={({ id }) =>
          router.navigate({ pathname: "/moderation/expos/[id]", params: { id } })
        }
        emptyState={
          <EmptyState
            illustration="terrarium"
            title={t("expos.empty.title")}
            message={t(`expos.manage.${period}.empty`)}
          />
        }
      />
      {!query.isLoadingError && (
        <FloatingActionButton
          label={t("expos.form.createTitle")}
          onPress={() => router.navigate("/moderation/expos/new")}
        />
      )}
    </Screen>
  );
}
