import type { FormikHelpers } from "formik";
import Joi from "joi";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getToday } from "@/utils/calendar-date";
import { isDue, type ScheduledAnimal } from "@/utils/feeding-schedule";
import { getLastPortion, suggestFoods, type Portion } from "@/utils/foods";
import { joinDetails } from "@/utils/join-text";
import { selectRecords, type RecordOfKind } from "@/utils/records";
import { sortByText } from "@/utils/text-search";

import { portionRequest } from "./record-requests";
import type { RecordPayload } from "./record-write";
import { useEnqueueOnce } from "./use-enqueue-once";

export type RoundChoice = { isSelected: boolean; portion: Portion | null; refused: boolean };

export type RoundRow = RoundChoice & {
  animal: ScheduledAnimal;
  /** A feeding that the animal already has on the date of the round. */
  loggedFeeding: RecordOfKind<"feeding"> | undefined;
};

type RoundValues = { date: string; choicesByAnimalId: Record<string, Partial<RoundChoice>> };

function buildRows(
  animals: ScheduledAnimal[],
  { date, choicesByAnimalId }: RoundValues,
): RoundRow[] {
  return animals.map((animal) => {
    const loggedFeeding = selectRecords(animal.recentRecords, "feeding").find(
      (feeding) => feeding.date === date && !feeding.delivery?.isFailed,
    );
    return {
      animal,
      loggedFeeding,
      isSelected: !animal.isBrumating && !loggedFeeding,
      portion: getLastPortion(animal),
      refused: false,
      ...choicesByAnimalId[animal.id],
    };
  });
}

function buildPayloads(rows: RoundRow[], date: string): RecordPayload[] {
  return rows.flatMap(({ animal, portion, refused }) =>
    portion ? { animalId: animal.id, content: { kind: "feeding", date, refused, ...portion } } : [],
  );
}

function requestPortion(rows: RoundRow[], subtitle: string): Promise<Portion | null> {
  const suggestions = suggestFoods(rows.map((row) => row.animal));
  return portionRequest.open({ subtitle, suggestions, portion: rows[0]?.portion ?? null });
}

function mergeChoices(
  values: RoundValues,
  rows: RoundRow[],
  changes: Partial<RoundChoice>,
): RoundValues {
  const choices = { ...values.choicesByAnimalId };
  for (const { animal } of rows) choices[animal.id] = { ...choices[animal.id], ...changes };
  return { ...values, choicesByAnimalId: choices };
}

type FeedingRoundResult = {
  form: Form<RoundValues>;
  rows: RoundRow[];
  isDueOnly: boolean;
  setIsDueOnly: (value: boolean) => void;
  enclosures: string[];
  toggleEnclosure: (name: string) => void;
  updateRows: (rows: RoundRow[], changes: Partial<RoundChoice>) => void;
  changePortion: (rows: RoundRow[], subtitle: string) => Promise<void>;
};

/** Logs one feeding for each selected row. Animals that the filters hide are not fed. */
export function useFeedingRound(animals: ScheduledAnimal[]): FeedingRoundResult {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const enqueueOnce = useEnqueueOnce();
  const [isDueOnly, setIsDueOnly] = useState(() => animals.some((animal) => isDue(animal)));
  const [enclosures, setEnclosures] = useState<string[]>([]);

  const visibleAnimals = sortByText(
    animals
      .filter((animal) => !isDueOnly || isDue(animal))
      .filter((animal) => enclosures.length === 0 || enclosures.includes(animal.enclosure ?? "")),
    (animal) => animal.enclosure ?? "",
  );

  /** Asks for missing food first, one species at a time, since species do not share a diet. */
  async function saveRound(
    values: RoundValues,
    helpers: FormikHelpers<RoundValues>,
  ): Promise<boolean> {
    const incompleteRows = buildRows(visibleAnimals, values).filter(
      (row) => row.isSelected && !row.portion,
    );
    let completedValues = values;
    for (const speciesName of new Set(
      incompleteRows.map((row) => getAnimalSpeciesName(row.animal)),
    )) {
      const rows = incompleteRows.filter((row) => getAnimalSpeciesName(row.animal) === speciesName);
      const reason = t("records.round.missingFood", { count: rows.length });
      const portion = await requestPortion(rows, joinDetails(speciesName, reason));
      if (!portion) return false;
      completedValues = mergeChoices(completedValues, rows, { portion });
      void helpers.setValues(completedValues);
    }
    const fedRows = buildRows(visibleAnimals, completedValues).filter((row) => row.isSelected);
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
    void form.setValues((values) => mergeChoices(values, rows, changes));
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
    rows: buildRows(visibleAnimals, form.values),
    isDueOnly,
    setIsDueOnly,
    enclosures,
    toggleEnclosure,
    updateRows,
    changePortion,
  };
}
