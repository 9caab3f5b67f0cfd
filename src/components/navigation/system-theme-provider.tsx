import { useValue } from "@legendapp/state/react";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";

import { useTheme } from "@/hooks/use-theme";
import { useServices } from "@/services/services-context";
import { settings$ } from "@/state/settings";

/** Applies the app's colours to the navigators, the status bar and the native views. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const { setColorScheme } = useServices();
  const appearance = useValue(settings$.appearance);

  useEffect(() => {
    setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
