import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ModerationAction } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { spacing, type Tone } from "@/constants/theme";
import { ACTION_STYLES, formatDateAndTime } from "@/utils/moderation";

type ActionHeadlineProps = {
  entry: { action: ModerationAction; createdAt: string; undoneAt: string | null };
  title: string;
  /** Defaults to the tone of the action. */
  tone?: Tone;
};

export function ActionHeadline({ entry, title, tone }: ActionHeadlineProps): ReactElement {
  const style = ACTION_STYLES[entry.action];

  return (
    <View style={styles.headline}>
      <IconDisc
        icon={style.icon}
        tone={entry.undoneAt ? "neutral" : (tone ?? style.tone)}
        size={72}
      />
      <AppText role="heading" variant="detailTitle" align="center">
        {title}
      </AppText>
      <AppText variant="figureSmall" color="textSecondary">
        {formatDateAndTime(entry.createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
});
