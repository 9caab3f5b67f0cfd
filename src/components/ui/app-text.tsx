import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, useWindowDimensions, type TextProps } from "react-native";

import { sizes, typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { insertNoBreakSpaces, insertSoftHyphens } from "@/utils/line-breaks";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the secondary, small and caption variants, else `text`. */
  color?: ColorName;
  align?: "left" | "center" | "right";
  isItalic?: boolean;
};

const MUTED_VARIANTS: readonly TextVariant[] = ["secondary", "small", "caption"];

/** Shorter words fit half of the screen, and read better when they move to the next line whole. */
const MIN_HYPHENATED_LENGTHS = { regularLines: 20, shortLines: 12 };

function markLineBreaks(text: string, hasShortLines: boolean): string {
  return hasShortLines
    ? insertSoftHyphens(insertNoBreakSpaces(text), MIN_HYPHENATED_LENGTHS.shortLines)
    : insertSoftHyphens(text, MIN_HYPHENATED_LENGTHS.regularLines);
}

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
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { fontSize } = typography[variant];
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? "textSecondary" : "text");
  const hasShortLines = width / fontScale < sizes.minRegularScreenWidth;

  const formatText = (rawText: string): ReactNode => {
    // A copy of selected text would contain the inserted characters.
    const isWrapped = textProps.numberOfLines !== 1 && !textProps.selectable;
    const text = isWrapped ? markLineBreaks(rawText, hasShortLines) : rawText;
    return variant.startsWith("figure") ? narrowSpaces(text, fontSize) : text;
  };

  return (
    <Text
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ?? (fontSize >= typography.title.fontSize ? 1.5 : 2)
      }
      // Android ignores soft hyphens at the default frequency. iOS has only the soft hyphens.
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        isItalic && styles.italic,
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === "string" ? formatText(child) : child))}
    </Text>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: "italic" },
});
