import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EuAnnex, ReproductionMode, SpeciesGroup, TradeProhibitionBasis } from "@/api/generated";
import { getManagedSpeciesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ChipsField } from "@/components/form/chips-field";
import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { SegmentedField } from "@/components/form/segmented-field";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { Columns } from "@/components/ui/columns";
import { Notice } from "@/components/ui/notice";
import { QueryScreen } from "@/components/ui/query-screen";
import {
  useSpeciesForm,
  type SpeciesFormOptions,
} from "@/hooks/species-moderation/use-species-form";
import { useEditorQuery } from "@/hooks/use-editor-query";
import { getToday } from "@/utils/calendar-date";

const keyPrefix = "speciesModeration.form";

export function EditSpeciesScreen({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditorQuery(getManagedSpeciesOptions({ path: { species_id: speciesId } }));

  return (
    <QueryScreen query={query} title={t("speciesModeration.edit")}>
      {(species) => <SpeciesForm species={species} />}
    </QueryScreen>
  );
}

export function SpeciesForm({ species, requestedName }: SpeciesFormOptions): ReactElement {
  const { t } = useTranslation();
  const form = useSpeciesForm({ species, requestedName });

  return (
    <FormScreen
      form={form}
      title={species ? t("speciesModeration.edit") : t("speciesModeration.new")}
    >
      {!!requestedName && (
        <Notice
          tone="info"
          icon="link-variant"
          message={t("speciesModeration.requests.linkHint", { name: requestedName })}
        />
      )}
      <NameFields />
      <ReproductionFields isEggLaying={form.values.reproductionMode === "egg_laying"} />
      <LegalFields />
      <SearchFields />
    </FormScreen>
  );
}

function NameFields(): ReactElement {
  const { t } = useTranslation();

  return (
    <FormSection>
      <TextField
        name="scientificName"
        label={t("speciesModeration.form.scientificName")}
        returnKeyType="next"
        autoCorrect={false}
      />
      <TextField
        name="germanName"
        label={t("speciesModeration.form.germanName")}
        returnKeyType="next"
      />
      <TextField
        name="englishName"
        label={t("speciesModeration.form.englishName")}
        autoCorrect={false}
      />
      <ChipsField
        name="group"
        label={t("speciesModeration.form.group")}
        options={Object.values(SpeciesGroup).map((value) => ({
          value,
          label: t(`species.groups.${value}`),
        }))}
      />
    </FormSection>
  );
}

function ReproductionFields({ isEggLaying }: { isEggLaying: boolean }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix });

  return (
    <FormSection title={t("reproduction")} description={t("reproductionHint")}>
      <SegmentedField
        name="reproductionMode"
        label={t("reproductionMode")}
        options={Object.values(ReproductionMode).map((value) => ({
          value,
          label: t(`reproductionModes.${value}`),
        }))}
      />
      {isEggLaying && (
        <Columns>
          <TextField
            name="incubMinDays"
            label={t("incubMinDays")}
            inputMode="numeric"
            suffix={t("days")}
            isFigure
          />
          <TextField
            name="incubMaxDays"
            label={t("incubMaxDays")}
            inputMode="numeric"
            suffix={t("days")}
            isFigure
          />
        </Columns>
      )}
    </FormSection>
  );
}

function LegalFields(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix });

  return (
    <FormSection title={t("law")}>
      <ChipsField
        name="euAnnex"
        label={t("euAnnex")}
        options={[null, ...Object.values(EuAnnex)].map((value) => ({
          value,
          label: value ?? t("noAnnex"),
        }))}
      />
      <ChipsField
        name="tradeProhibitionBasis"
        label={t("tradeProhibition")}
        hint={t("tradeProhibitionHint")}
        options={[null, ...Object.values(TradeProhibitionBasis)].map((value) => ({
          value,
          label: t(`prohibitions.${value ?? "none"}`),
        }))}
      />
      <SwitchField name="isNationallyProtected" label={t("isNationallyProtected")} />
      <SwitchField name="isReportingExempt" label={t("isReportingExempt")} />
      <SwitchField name="isDangerous" label={t("isDangerous")} />
      <DateField
        name="legalStatusCheckedOn"
        label={t("checkedOn")}
        hint={t("checkedOnHint")}
        maximumDate={getToday()}
        isClearable
      />
    </FormSection>
  );
}

function SearchFields(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix });

  return (
    <FormSection title={t("search")}>
      <TextField
        name="synonyms"
        label={t("synonyms")}
        hint={t("namesHint")}
        autoCorrect={false}
        multiline
      />
      <TextField
        name="tradeNames"
        label={t("tradeNames")}
        hint={t("namesHint")}
        autoCorrect={false}
        multiline
      />
      <TextField
        name="popularityRank"
        label={t("popularityRank")}
        hint={t("popularityRankHint")}
        inputMode="numeric"
        isFigure
      />
      <TextField
        name="taxonKey"
        label={t("taxonKey")}
        hint={t("taxonKeyHint")}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSection>
  );
}
