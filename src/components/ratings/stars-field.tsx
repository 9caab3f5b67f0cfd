import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { UserSummary } from "@/api/generated";
import { FieldFrame } from "@/components/form/field-frame";
import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { StarRating } from "@/components/ui/star-rating";
import { UserAvatar } from "@/components/users/user-avatar";
import { useFormField } from "@/hooks/use-form-field";

const GRADES = ["bad", "poor", "fair", "good", "excellent"] as const;

/** The stars for `seller`. The value is 0 until one is chosen. */
export function StarsField({ name, seller }: { name: string; seller: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<number>(name);

  return (
    <FieldFrame error={error}>
      <Panel hasError={!!error} style={styles.panel}>
        <UserAvatar user={seller} size={52} />
        <AppText variant="bodyStrong" align="center">
          {t("ratings.form.question", { name: seller.displayName })}
        </AppText>
        <StarRating value={value} onChange={setValue} />
        <AppText variant="secondary">{t(`ratings.grades.${GRADES[value - 1] ?? "none"}`)}</AppText>
      </Panel>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
});
