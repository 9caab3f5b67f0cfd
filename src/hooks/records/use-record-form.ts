import { useTranslation } from "react-i18next";

import type { RecordKind, WeightPoint } from "@/api/generated";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { getLastPortion } from "@/utils/foods";
import { formatCalendarDate } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import { selectRecords, type RecordItem } from "@/utils/records";
import { isWeightJump } from "@/utils/weights";

import {
  convertToContent,
  convertToFormValues,
  createDefaultValues,
  SCHEMAS_BY_KIND,
  type RecordFormValues,
} from "./record-form-values";
import { editRecord, removeRecord } from "./record-write";
import { useEnqueueOnce } from "./use-enqueue-once";

export type RecordFormOptions = {
  animal: ScheduledAnimal;
  kind: RecordKind;
  /** The known records of the animal, in which the previous weight is looked up. */
  history: RecordItem[];
  /** The record to edit. Without it, the form adds one. */
  record?: RecordItem;
};

type RecordFormResult = {
  form: Form<RecordFormValues>;
  previousWeight: WeightPoint | undefined;
  confirmDeletion: (deletedRecord: RecordItem) => Promise<void>;
};

export function useRecordForm({
  animal,
  kind,
  history,
  record,
}: RecordFormOptions): RecordFormResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const goBack = useGoBack();
  const enqueueOnce = useEnqueueOnce();

  const otherWeights = selectRecords(history, "weight").filter(
    ({ clientId }) => clientId !== record?.clientId,
  );

  function findPreviousWeight(date: string): WeightPoint | undefined {
    return otherWeights.find((weight) => weight.date <= date);
  }

  async function confirmWeight(weight: WeightPoint): Promise<boolean> {
    const previous = findPreviousWeight(weight.date);
    // A weight that is backdated before all others is compared with the following one.
    const [earlier, later] = previous ? [previous, weight] : [weight, otherWeights.at(-1)];
    const isUnchanged = record?.kind === "weight" && record.grams === weight.grams;
    if (isUnchanged || !later || !isWeightJump(earlier.grams, later.grams)) return true;
    return dialogs.confirm({
      title: t("records.weight.jumpTitle"),
      message: t("records.weight.jumpMessage", {
        previous: formatWeight(earlier.grams),
        weight: formatWeight(later.grams),
      }),
      confirmLabel: t("records.weight.jumpConfirm"),
      cancelLabel: t("records.weight.jumpCancel"),
    });
  }

  const form = useForm({
    initialValues: record
      ? convertToFormValues(record)
      : createDefaultValues(getLastPortion(animal)),
    schema: SCHEMAS_BY_KIND[kind],
    onSubmit: async (values) => {
      const content = convertToContent(kind, values);
      if (content.kind === "weight" && !(await confirmWeight(content))) return false;
      if (record) await editRecord(animal.id, record, content);
      else if (!enqueueOnce([{ animalId: animal.id, content }])) return;
      showToast(t("records.saved"));
      goBack();
    },
  });

  async function confirmDeletion(deletedRecord: RecordItem): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("records.deleteTitle"),
      message: t("records.deleteMessage", { date: formatCalendarDate(deletedRecord.date) }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.runAction(async () => {
      await removeRecord(animal.id, deletedRecord);
      showToast(t("records.deleted"));
      goBack();
    });
  }

  return { form, previousWeight: findPreviousWeight(form.values.date), confirmDeletion };
}
