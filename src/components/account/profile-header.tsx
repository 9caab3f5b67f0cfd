import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { UserRatingLine } from "@/components/users/user-rating-line";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isLargeText = useIsLargeText();
  const isRow = !useIsNarrowScreen() && !isLargeText;

  return (
    <View style={styles.header}>
      <View style={isRow ? styles.row : styles.column}>
        <UserAvatar user={account} size={72} />
        <View style={styles.text}>
          <UserName user={account} variant="title" />
          <UserRatingLine user={account} />
        </View>
      </View>
      <Columns>
        <Button
          label={t("account.profile.title")}
          isCompact
          onPress={() => router.navigate("/account/profile")}
        />
        <Button
          label={t("account.links.publicProfile")}
          variant="secondary"
          isCompact
          onPress={() => router.navigate(`/users/${account.id}`)}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  column: { gap: spacing.sm },
  text: { flexShrink: 1, gap: spacing.xs },
});
