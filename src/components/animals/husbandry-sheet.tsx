import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/form/form-sheet";
import { husbandryRequest, type HusbandryInput } from "@/hooks/animals/husbandry-request";
import { useHusbandryForm } from "@/hooks/animals/use-husbandry-form";

import { EnclosureField, FeedingIntervalField } from "./husbandry-fields";

const { useRequest } = husbandryRequest;

export function HusbandrySheet(): ReactElement {
  const request = useRequest();
  if (!request) return <Redirect href="/animals" />;

  return <HusbandryForm input={request.input} onSaved={() => request.complete(true)} />;
}

type HusbandryFormProps = { input: HusbandryInput; onSaved: () => void };

function HusbandryForm({ input, onSaved }: HusbandryFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useHusbandryForm(input, onSaved);
  const isEnclosure = input.field === "enclosure";

  return (
    <FormSheet
      form={form}
      title={t(isEnclosure ? "animals.selection.enclosure" : "animals.schedule.title")}
      subtitle={t("animals.selection.target", { count: input.animals.length })}
      // Saving the untouched empty field would erase the differing values of all animals.
      isSubmitDisabled={!form.dirty}
    >
      {isEnclosure ? <EnclosureField /> : <FeedingIntervalField />}
    </FormSheet>
  );
}
