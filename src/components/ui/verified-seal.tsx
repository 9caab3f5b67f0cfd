import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";

export function VerifiedSeal({ size = 16 }: { size?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("ui.verified")}>
      <Icon name="check-decagram" size={size} color="success" />
    </View>
  );
}
