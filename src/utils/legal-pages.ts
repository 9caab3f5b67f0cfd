import { Linking } from "react-native";

import { getApiUrl } from "@/api/api-url";
import { showErrorToast } from "@/api/errors";

export type LegalPage = "terms" | "privacy" | "ranking" | "imprint" | "licenses";

export function openLegalPage(page: LegalPage): void {
  Linking.openURL(`${getApiUrl()}/legal/${page}`).catch(showErrorToast);
}
