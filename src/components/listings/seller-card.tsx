import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { UserSummary } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { UserAvatar } from "@/components/users/user-avatar";
import { UserName } from "@/components/users/user-name";
import { UserRatingLine } from "@/components/users/user-rating-line";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

export function SellerCard({ seller }: { seller: UserSummary }): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Panel
      isPadded={false}
      onPress={() => router.navigate({ pathname: "/users/[id]", params: { id: seller.id } })}
      style={styles.card}
    >
      {!isLargeText && <UserAvatar user={seller} />}
      <View style={styles.text}>
        <UserName user={seller} />
        {!seller.isDeleted && <UserRatingLine user={seller} />}
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
