import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { ExpoDetail } from "@/api/generated";
import { getExpoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { showToast } from "@/state/toast";

type ExpoDetailResult = {
  query: UseQueryResult<ExpoDetail>;
  openExternalUrl: (url: string) => void;
};

export function useExpoDetail(expoId: string): ExpoDetailResult {
  const { t } = useTranslation();
  const query = useQuery(getExpoOptions({ path: { expo_id: expoId } }));

  const openExternalUrl = (url: string) => {
    Linking.openURL(url).catch(() => showToast(t("expos.detail.noApp"), "danger"));
  };

  return { query, openExternalUrl };
}
