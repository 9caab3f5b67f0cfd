import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WritableAnimalsScreen } from "@/components/animals/writable-animals-screen";

import { FeedingRoundForm } from "./feeding-round-form";

export function FeedingRoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <WritableAnimalsScreen title={t("records.round.title")} subtitle={t("records.round.hint")}>
      {(animals) => <FeedingRoundForm animals={animals} />}
    </WritableAnimalsScreen>
  );
}
