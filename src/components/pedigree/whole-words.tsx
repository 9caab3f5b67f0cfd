import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, type AppTextProps } from "@/components/ui/app-text";

type WholeWordsProps = Pick<AppTextProps, "variant" | "color"> & {
  text: string;
  maxWordCount: number;
  /** Follows the last word. */
  children?: ReactNode;
};

/** Centred text for a very narrow column. A word that is too wide is truncated, never broken. */
export function WholeWords({
  text,
  maxWordCount,
  children,
  ...textProps
}: WholeWordsProps): ReactElement {
  const words = text.split(" ");

  return (
    <View style={styles.words}>
      {words.slice(0, maxWordCount).map((word, index) => (
        <AppText key={index} {...textProps} numberOfLines={1} style={styles.word}>
          {index === maxWordCount - 1 && words.length > maxWordCount ? `${word}…` : word}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 3,
  },
  word: { maxWidth: "100%" },
});
