import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration, type IllustrationName } from "@/components/illustrations/illustration";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";

type ScreenIntroProps = { illustration: IllustrationName; title: string; message: string };

export function ScreenIntro({ illustration, title, message }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Illustration name={illustration} size={148} />
      <AppText role="heading" variant="detailTitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
