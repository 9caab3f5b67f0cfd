import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RecordKind } from "@/api/generated";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { spacing, type TextVariant } from "@/constants/theme";
import { countDays } from "@/utils/epoch-day";
import { formatPortion } from "@/utils/foods";
import { formatCalendarDate } from "@/utils/format-date";
import { formatWeight } from "@/utils/format-number";
import type { RecordItem } from "@/utils/records";
import { formatWeightChange } from "@/utils/weights";

import { RecordDisc } from "./record-disc";

type RecordRowProps = {
  record: RecordItem;
  /** The next older record of the same kind. */
  previousRecord?: RecordItem;
  onPress?: () => void;
};

const TITLE_VARIANTS_BY_KIND: Record<RecordKind, TextVariant> = {
  feeding: "bodyStrong",
  weight: "figure",
  shedding: "bodyStrong",
  diary: "body",
};

export function RecordRow({ record, previousRecord, onPress }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const isRefused = record.kind === "feeding" && record.refused;
  const isIncomplete = record.kind === "shedding" && !record.complete;

  function formatTitle(): string {
    switch (record.kind) {
      case "feeding":
        return formatPortion(record);
      case "weight":
        return formatWeight(record.grams);
      case "shedding":
        return t(record.complete ? "records.shedding.complete" : "records.shedding.incomplete");
      case "diary":
        return record.text;
    }
  }

  function formatChange(): string | null {
    if (record.kind === "weight" && previousRecord?.kind === "weight") {
      return formatWeightChange(record.grams - previousRecord.grams);
    }
    if (record.kind !== "diary" && previousRecord && !isRefused) {
      const count = countDays(previousRecord.date, record.date);
      return count > 0 ? t("records.interval", { count }) : null;
    }
    return null;
  }

  return (
    <ListRow
      leading={
        isIncomplete ? (
          <IconDisc icon="alert-outline" tone="danger" />
        ) : (
          <RecordDisc kind={record.kind} />
        )
      }
      title={formatTitle()}
      titleVariant={TITLE_VARIANTS_BY_KIND[record.kind]}
      subtitle={formatCalendarDate(record.date)}
      value={record.delivery ? null : formatChange()}
      valueVariant="secondary"
      accessory={
        (isRefused || record.delivery) && (
          <View style={styles.pills}>
            {isRefused && <Pill tone="danger" label={t("records.feeding.refused")} />}
            {record.delivery?.isFailed === false && (
              <Pill icon="clock-outline" label={t("records.pending")} />
            )}
            {record.delivery?.isFailed && (
              <Pill tone="danger" icon="alert-circle-outline" label={t("records.failed")} />
            )}
          </View>
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: "flex-end", gap: spacing.xs },
});
