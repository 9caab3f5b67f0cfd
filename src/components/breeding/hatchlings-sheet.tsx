import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ClutchDetail } from "@/api/generated";
import { EnclosureField, FeedingIntervalField } from "@/components/animals/husbandry-fields";
import { DateField } from "@/components/form/date-field";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Pill } from "@/components/ui/pill";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { Sheet } from "@/components/ui/sheet";
import { spacing } from "@/constants/theme";
import { useHatchlings } from "@/hooks/breeding/use-hatchlings";
import {
  TRAILING_SEPARATOR_PATTERN,
  useHatchlingsForm,
} from "@/hooks/breeding/use-hatchlings-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useToday } from "@/hooks/use-today";
import { getAnimalIllustration } from "@/utils/animal";
import { getClutchKind, getClutchTitle } from "@/utils/breeding";

import { ClutchSheet } from "./clutch-sheet";
import { PairRow } from "./pair-row";

export function HatchlingsSheet({ clutchId }: { clutchId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ClutchSheet clutchId={clutchId} title={t("breeding.clutch.createProfiles")}>
      {(clutch) =>
        clutch.status === "hatched" && clutch.missingProfileCount === 0 ? (
          <ListingOffer clutch={clutch} />
        ) : (
          <HatchlingsForm clutch={clutch} />
        )
      }
    </ClutchSheet>
  );
}

function HatchlingsForm({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useHatchlingsForm(clutch);
  const today = useToday();
  const kind = getClutchKind(clutch);
  const { mating, missingProfileCount } = clutch;
  const { namePrefix, hatchDate } = form.values;

  return (
    <FormSheet
      form={form}
      title={t(`breeding.${kind}.createProfiles`)}
      subtitle={getClutchTitle(clutch)}
      submitLabel={t("breeding.hatchlings.submit", { count: missingProfileCount })}
    >
      <ListGroup>
        <PairRow mating={mating} subtitle={t("breeding.hatchlings.inherited")} />
      </ListGroup>
      <DateField name="hatchDate" label={t(`breeding.${kind}.hatchDate`)} maximumDate={today} />
      <TextField
        name="namePrefix"
        label={t("breeding.hatchlings.prefix")}
        hint={t("breeding.hatchlings.prefixHint", {
          prefix: namePrefix.replace(TRAILING_SEPARATOR_PATTERN, ""),
          year: hatchDate.slice(2, 4),
        })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="morph"
        label={t("breeding.hatchlings.morph")}
        placeholder={t("animals.form.optional")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EnclosureField />
      <FeedingIntervalField />
    </FormSheet>
  );
}

function ListingOffer({ clutch }: { clutch: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { hatchlings, canList, isCopying, listNextHatchling } = useHatchlings(
    clutch,
    router.replace,
  );

  return (
    <Sheet
      title={getClutchTitle(clutch)}
      footer={
        <>
          <Button
            label={t("breeding.hatchlings.listNow")}
            icon="tag-outline"
            disabled={!canList}
            isLoading={isCopying}
            onPress={listNextHatchling}
          />
          <Button label={t("breeding.hatchlings.listLater")} variant="ghost" onPress={goBack} />
        </>
      }
    >
      <ScreenIntro
        illustration={getAnimalIllustration(clutch.mating)}
        title={t("breeding.hatchlings.created", { count: clutch.hatchlingIds.length })}
        message={t("breeding.hatchlings.offer")}
      />
      <View style={styles.names}>
        {hatchlings.map(({ animal }) => (
          <Pill key={animal.id} label={animal.name} tone="success" icon="check" />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
