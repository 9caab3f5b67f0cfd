import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChannelIllustration } from "@/api/generated";
import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { Illustration } from "@/components/illustrations/illustration";
import { Panel } from "@/components/ui/panel";
import { spacing } from "@/constants/theme";
import { useFormField } from "@/hooks/use-form-field";
import { useTheme } from "@/hooks/use-theme";

export function IllustrationField({ name, label, hint }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, setValue } = useFormField<ChannelIllustration>(name);

  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" style={styles.grid}>
        {Object.values(ChannelIllustration).map((illustration) => (
          <Panel
            key={illustration}
            role="radio"
            aria-label={t(`communityModeration.illustrations.${illustration}`)}
            aria-checked={illustration === value}
            isPadded={false}
            onPress={() => setValue(illustration)}
            style={[
              styles.tile,
              illustration === value && {
                backgroundColor: colors.accentBackground,
                borderColor: colors.accentText,
              },
            ]}
          >
            <Illustration name={illustration} size={54} />
          </Panel>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: "22%", alignItems: "center", paddingVertical: spacing.md },
});
