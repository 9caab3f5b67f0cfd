import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the secondary, small and caption variants, else `text`. */
  color?: ColorName;
  align?: "left" | "center" | "right";
  isItalic?: boolean;
};

const MUTED_VARIANTS: readonly TextVariant[] = ["secondary", "small", "caption"];

/** Halves the spaces of monospaced text, so that "240 €" reads as one figure. */
function narrowSpaces(text: string, fontSize: number): ReactNode {
  return text.split(/([ \u00A0])/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ fontSize: fontSize / 2 }}>
        {part}
      </Text>
    ),
  );
}

export function AppText({
  variant = "body",
  color,
  align,
  isItalic = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize } = typography[variant];
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? "textSecondary" : "text");
  const isFigure = variant.startsWith("figure") && typeof children === "string";

  return (
    <Text
      maxFontSizeMultiplier={fontSize >= typography.title.fontSize ? 1.5 : 2}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        isItalic && styles.italic,
        style,
      ]}
      {...textProps}
    >
      {isFigure ? narrowSpaces(children, fontSize) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: "italic" },
});
