import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ListingDetail } from "@/api/generated";
import { QuickInquiryChips } from "@/components/chat/quick-inquiry-chips";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { useListingContact } from "@/hooks/chat/use-listing-contact";

/** The buyer's bottom bar on a listing. Renders nothing for the seller. */
export function ListingContactBar({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { thread, openThread } = useListingContact(listing);
  if (listing.isOwn) return null;

  return (
    <BottomBar style={styles.bar}>
      {listing.status === "active" && <QuickInquiryChips thread={thread} onSent={openThread} />}
      <Button icon="chat-outline" label={t("chat.writeMessage")} onPress={openThread} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm },
});
