import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import { AnimalSheet } from "@/components/animals/animal-sheet";

import { RecordForm } from "./record-form";

type NewRecordSheetProps = { animalId: string; kind: RecordKind };

export function NewRecordSheet({ animalId, kind }: NewRecordSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AnimalSheet animalId={animalId} title={t(`records.${kind}.title`)}>
      {(animal) => <RecordForm animal={animal} kind={kind} history={animal.recentRecords} />}
    </AnimalSheet>
  );
}
