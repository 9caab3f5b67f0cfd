import { useValue } from "@legendapp/state/react";
import { useColorScheme } from "react-native";

import { colors, type ThemeColors } from "@/constants/theme";
import { settings$ } from "@/state/settings";

export function useTheme(): { colors: ThemeColors; isDark: boolean } {
  const systemScheme = useColorScheme();
  const appearance = useValue(settings$.appearance);
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  return { colors: isDark ? colors.dark : colors.light, isDark };
}
