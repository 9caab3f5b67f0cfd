import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ClutchDetail, MatingDetail } from "@/api/generated";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { StepperField } from "@/components/form/stepper-field";
import { TextField } from "@/components/form/text-field";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { QueryScreen } from "@/components/ui/query-screen";
import { MAX_CLUTCH_SIZE, MAX_NOTE_LENGTH } from "@/hooks/breeding/input-limits";
import { useClutch, useMating } from "@/hooks/breeding/use-breeding-queries";
import { useClutchForm } from "@/hooks/breeding/use-clutch-form";
import { useToday } from "@/hooks/use-today";
import { getClutchTitle } from "@/utils/breeding";
import { formatCalendarDate } from "@/utils/format-date";

import { PairRow } from "./pair-row";

export function NewClutchScreen({ matingId }: { matingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMating(matingId);
  return (
    <QueryScreen query={query} title={t("breeding.clutch.add")} backIcon="close">
      {(mating) => <ClutchForm mating={mating} />}
    </QueryScreen>
  );
}

export function EditClutchScreen({ clutchId }: { clutchId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useClutch(clutchId);
  return (
    <QueryScreen query={query} title={t("breeding.clutch.fallbackTitle")} backIcon="close">
      {(clutch) => <ClutchForm mating={clutch.mating} clutch={clutch} />}
    </QueryScreen>
  );
}

type ClutchFormProps = { mating: MatingDetail; clutch?: ClutchDetail };

function ClutchForm({ mating, clutch }: ClutchFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, kind } = useClutchForm(mating, clutch);
  const today = useToday();

  function editMating(): void {
    // The server's refusal of the laid date may no longer apply afterwards.
    form.setStatus(undefined);
    router.navigate(`/matings/${mating.id}/edit`);
  }

  return (
    <FormScreen
      form={form}
      title={clutch ? getClutchTitle(clutch) : t(`breeding.${kind}.add`)}
      backIcon="close"
    >
      <ListGroup>
        <PairRow mating={mating} />
        <ListRow
          icon="heart-outline"
          title={t("breeding.mating.date")}
          value={formatCalendarDate(mating.date)}
          onPress={editMating}
        />
      </ListGroup>
      <DateField name="laidDate" label={t(`breeding.${kind}.laidDate`)} maximumDate={today} />
      {kind === "litter" ? (
        <StepperField name="bornCount" label={t("breeding.form.bornCount")} max={MAX_CLUTCH_SIZE} />
      ) : (
        <>
          <StepperField name="eggs" label={t("breeding.form.eggs")} min={1} max={MAX_CLUTCH_SIZE} />
          <StepperField
            name="infertile"
            label={t("breeding.form.infertile")}
            hint={t("breeding.form.infertileHint")}
            max={form.values.eggs}
          />
          <TextField
            name="temperature"
            label={t("breeding.form.temperature")}
            inputMode="decimal"
            suffix="°C"
            isFigure
          />
        </>
      )}
      <TextField
        name="note"
        label={t("breeding.form.note")}
        placeholder={t(`breeding.${kind}.notePlaceholder`)}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormScreen>
  );
}
