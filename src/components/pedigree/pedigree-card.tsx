import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { SexIcon } from "@/components/ui/sex-icon";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { getAnimalIllustration } from "@/utils/animal";
import type { PedigreeNode } from "@/utils/pedigree";

import { WholeWords } from "./whole-words";

type PedigreeCardProps = {
  /** `null` draws an empty slot. */
  node: PedigreeNode | null;
  title: string;
  detail: string;
  /** The accessible name. */
  label: string;
  portraitSize: number;
  hasSmallText?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function PedigreeCard({
  node,
  title,
  detail,
  label,
  portraitSize,
  hasSmallText = false,
  onPress,
  style,
}: PedigreeCardProps): ReactElement {
  const { colors } = useTheme();
  const hasProfile = node !== null && !node.isExternal;
  const portraitStyle = [styles.portrait, { width: portraitSize, height: portraitSize }];
  const emptyIcon = onPress ? "plus" : "help";

  return (
    <Panel
      accessible
      aria-label={label}
      isPadded={false}
      onPress={onPress}
      style={[
        styles.card,
        { paddingHorizontal: hasSmallText ? spacing.xs : spacing.sm },
        !hasProfile && [styles.dashed, { borderColor: colors.borderStrong }],
        style,
      ]}
    >
      {hasProfile ? (
        <Photo
          mediaId={node.photoId}
          illustration={getAnimalIllustration(node)}
          style={portraitStyle}
        />
      ) : (
        <View style={portraitStyle}>
          <Icon
            name={node ? "link-variant-off" : emptyIcon}
            size={hasSmallText ? 20 : 26}
            color="textSecondary"
          />
        </View>
      )}
      <WholeWords
        text={title}
        maxWordCount={hasSmallText ? 2 : 5}
        variant={hasSmallText ? "secondaryStrong" : "bodyStrong"}
        color="text"
      >
        <SexIcon sex={node?.sex ?? null} />
      </WholeWords>
      {hasSmallText ? (
        detail
          .split(" · ")
          .map((line, index) => (
            <WholeWords key={index} text={line} maxWordCount={4} variant="small" />
          ))
      ) : (
        <AppText variant="secondary" align="center" numberOfLines={3}>
          {detail}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 10 },
  dashed: { borderWidth: 1, borderStyle: "dashed", backgroundColor: "transparent" },
  portrait: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 6,
    borderRadius: radii.pill,
  },
});
