import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type AvatarProps = { name: string; imageUrl?: string | null; size?: number };

/** Shows the initial of `name` until `imageUrl` has loaded, and when there is none. */
export function Avatar({ name, imageUrl, size = 44 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const initial = Array.from(name.trim())[0]?.toUpperCase();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.accentBackground },
      ]}
    >
      <AppText
        variant="title"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial}
      </AppText>
      {!!imageUrl && (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
});
