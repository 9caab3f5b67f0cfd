import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAnimal } from "@/hooks/animals/use-animals";

import { AnimalFallback } from "./animal-fallback";
import { AnimalForm } from "./animal-form";
import { AnimalLimitNotice } from "./animal-limit-notice";

export function EditAnimalScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const animal = useAnimal(animalId);
  if (animal && !animal.isReadOnly) return <AnimalForm animal={animal} />;

  return (
    <Screen>
      <ScreenHeader title={t("animals.form.editTitle")} backIcon="close" />
      <ScrollContent>
        {animal ? (
          <AnimalLimitNotice message={t("animals.detail.readOnlyMessage")} />
        ) : (
          <AnimalFallback />
        )}
      </ScrollContent>
    </Screen>
  );
}
