import Joi from "joi";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useForm } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { getToday } from "@/utils/calendar-date";
import { isDue, type ScheduledAnimal } from "@/utils/feeding-schedule";
import { getLastPortion, suggestFoods, type Portion } from "@/utils/foods";
import { sortByText } from "@/utils/text-search";

import { portionRequest } from "./record-requests";
import type { RecordPayload } from "./record-write";
import { useEnqueueOnce } from "./use-enqueue-once";

export type RoundChoice = { isSelected: boolean; portion: Portion | null; refused: boolean };

export type RoundRow = RoundChoice & { animal: ScheduledAnimal };

type RoundValues = { date: string; choicesByAnimalId: Record<string, Partial<RoundChoice>> };

function buildPayloads(rows: RoundRow[], date: string): RecordPayload[] {
  return rows.flatMap(({ animal, portion, refused }) =>
    portion ? { animalId: animal.id, content: { kind: "feeding", date, refused, ...portion } } : [],
  );
}

function requestPortion(rows: RoundRow[], subtitle: string): Promise<Portion | null> {
  const suggestions = suggestFoods(rows.map((row) => row.animal));
  return portionRequest.open({ subtitle, suggestions, portion: rows[0]?.portion ?? null });
}

/** Logs one feeding for each selected row. Animals that the filters hide are not fed. */
export function useFeedingRound(animals: ScheduledAnimal[]) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const enqueueOnce = useEnqueueOnce();
  const [isDueOnly, setIsDueOnly] = useState(() => animals.some((animal) => isDue(animal)));
  const [enclosures, setEnclosures] = useState<string[]>([]);

  const defaultRows = sortByText(animals, (animal) => animal.enclosure ?? "")
    .filter((animal) => !isDueOnly || isDue(animal))
    .filter((animal) => enclosures.length === 0 || enclosures.includes(animal.enclosure ?? ""))
    .map((animal) => ({
      animal,
      isSelected: !animal.isBrumating,
      portion: getLastPortion(animal),
      refused: false,
    }));

  function applyChoices({ choicesByAnimalId }: RoundValues): RoundRow[] {
    return defaultRows.map((row) => ({ ...row, ...choicesByAnimalId[row.animal.id] }));
  }

  async function saveRound(values: RoundValues): Promise<boolean> {
    let fedRows = applyChoices(values).filter((row) => row.isSelected);
    const count = fedRows.filter((row) => !row.portion).length;
    if (count > 0) {
      const portion = await requestPortion(fedRows, t("records.round.missingFood", { count }));
      if (!portion) return false;
      fedRows = fedRows.map((row) => ({ ...row, portion: row.portion ?? portion }));
    }
    if (enqueueOnce(buildPayloads(fedRows, values.date))) {
      showToast(t("records.round.saved", { count: fedRows.length }));
      goBack();
    }
    return true;
  }

  const form = useForm<RoundValues>({
    initialValues: { date: getToday(), choicesByAnimalId: {} },
    schema: Joi.object(),
    onSubmit: saveRound,
  });

  function updateRows(rows: RoundRow[], changes: Partial<RoundChoice>): void {
    const choices = { ...form.values.choicesByAnimalId };
    for (const { animal } of rows) choices[animal.id] = { ...choices[animal.id], ...changes };
    void form.setFieldValue("choicesByAnimalId", choices);
  }

  async function changePortion(rows: RoundRow[], subtitle: string): Promise<void> {
    const portion = await requestPortion(rows, subtitle);
    if (portion) updateRows(rows, { portion });
  }

  function toggleEnclosure(name: string): void {
    setEnclosures(
      enclosures.includes(name)
        ? enclosures.filter((enclosure) => enclosure !== name)
        : [...enclosures, name],
    );
  }

  return {
    form,
    rows: applyChoices(form.values),
    isDueOnly,
    setIsDueOnly,
    enclosures,
    toggleEnclosure,
    updateRows,
    changePortion,
  };
}
