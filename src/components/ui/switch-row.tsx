import { StyleSheet, Switch, View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useTheme } from "@/hooks/use-theme";

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control. The native switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            ios_backgroundColor={colors.borderStrong}
            thumbColor={colors.onPhoto}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
