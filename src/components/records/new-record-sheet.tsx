import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import { AnimalFallback } from "@/components/animals/animal-fallback";
import { Sheet } from "@/components/ui/sheet";
import { useScheduledAnimal } from "@/hooks/animals/use-scheduled-animals";

import { RecordForm } from "./record-form";

type NewRecordSheetProps = { animalId: string; kind: RecordKind };

export function NewRecordSheet({ animalId, kind }: NewRecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { animal } = useScheduledAnimal(animalId);
  if (animal) return <RecordForm animal={animal} kind={kind} history={animal.recentRecords} />;

  return (
    <Sheet title={t(`records.${kind}.title`)}>
      <AnimalFallback />
    </Sheet>
  );
}
