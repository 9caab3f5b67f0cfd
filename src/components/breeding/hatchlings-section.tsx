import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OffspringSection } from "@/components/pedigree/offspring-section";
import { Pill } from "@/components/ui/pill";
import type { Hatchling } from "@/hooks/breeding/use-hatchlings";
import type { OwnAnimal } from "@/utils/animal";

/** Renders nothing without `hatchlings`. */
export function HatchlingsSection({ hatchlings }: { hatchlings: Hatchling[] }): ReactElement {
  const { t } = useTranslation();

  function renderListingStatus({ id }: OwnAnimal): ReactNode {
    const hatchling = hatchlings.find(({ animal }) => animal.id === id);
    if (hatchling?.isPublished)
      return <Pill label={t("breeding.hatchlings.listed")} tone="success" />;
    return hatchling?.listing && <Pill label={t("breeding.hatchlings.draft")} />;
  }

  return (
    <OffspringSection
      offspring={hatchlings.map(({ animal }) => animal)}
      renderStatus={renderListingStatus}
    />
  );
}
