import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage, isNetworkError } from "@/api/errors";
import type { MapCluster } from "@/api/generated";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";

type MapStatusProps = { query: UseQueryResult<MapCluster[], unknown>; hasLayers: boolean };

/** Says why the map has no current markers. */
export function MapStatus({ query, hasLayers }: MapStatusProps): ReactElement | null {
  const { t } = useTranslation();

  if (!hasLayers) return <Notice tone="info" message={t("map.noLayers.message")} />;
  if (query.isError && !query.isFetching) {
    const isOffline = isNetworkError(query.error);
    return (
      <Notice
        tone={isOffline ? "neutral" : "danger"}
        icon={isOffline ? "cloud-off-outline" : undefined}
        message={getErrorMessage(query.error)}
        action={{ label: t("ui.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data?.length) return null;
  const isLoading = query.isPending || query.isFetching;
  return (
    <Pill tone="onPhoto" label={t(isLoading ? "map.loading" : "map.empty")} style={styles.pill} />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "center" },
});
