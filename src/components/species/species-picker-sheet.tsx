import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/sheet";
import { speciesPickerRequest } from "@/state/species-picker";

import { SpeciesSearch } from "./species-search";

const { useRequest } = speciesPickerRequest;

export function SpeciesPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  if (!request) return <Redirect href="/" />;

  return (
    <Sheet title={t("species.select")} isScrollable={false}>
      <SpeciesSearch
        onSelect={(species) => request.complete(species)}
        onTypedName={
          request.input.isTypedNameAllowed ? (name) => request.complete(name) : undefined
        }
      />
    </Sheet>
  );
}
