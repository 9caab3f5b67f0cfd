import type { ReactElement } from "react";
import { View } from "react-native";

import { sizes } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function Divider(): ReactElement {
  const { colors } = useTheme();

  return <View style={{ height: sizes.hairline, backgroundColor: colors.border }} />;
}
