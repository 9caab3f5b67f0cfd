import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { sizes, spacing, type TextVariant } from "@/constants/theme";

type SelectBoxProps = {
  /** The accessible name, followed by the value. */
  label: string;
  value: string | null | undefined;
  valueVariant?: TextVariant;
  placeholder: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  hasError?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
};

/** A framed value that opens a picker. */
export function SelectBox({
  label,
  value,
  valueVariant = "bodyStrong",
  placeholder,
  hasError,
  onPress,
  onClear,
  ...rowProps
}: SelectBoxProps): ReactElement {
  const { t } = useTranslation();
  const isClearable = !!value && !!onClear && !rowProps.disabled;

  return (
    <Panel isPadded={false} hasError={hasError} style={styles.box}>
      <View style={styles.row}>
        <ListRow
          {...rowProps}
          aria-label={`${label}, ${value || placeholder}`}
          title={value || placeholder}
          titleVariant={value ? valueVariant : "body"}
          titleColor={value ? "text" : "textSecondary"}
          titleLineCount={2}
          subtitleLineCount={2}
          hasChevron={!isClearable}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        />
      </View>
      {isClearable && (
        <IconButton
          icon="close-circle"
          label={t("ui.remove", { label })}
          variant="ghost"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.button, flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  clearButton: { marginRight: spacing.xs },
});
