import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ListingDetail } from "@/api/generated";
import { QuickInquiryChips } from "@/components/chat/quick-inquiry-chips";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { useListingContact } from "@/hooks/chat/use-listing-contact";

/** The buyer's bottom bar on a listing. */
export function ListingContactBar({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { thread, hasInquired, openThread } = useListingContact(listing);
  const hasChips = listing.status === "active" && !hasInquired;

  return (
    <BottomBar style={hasChips && styles.barWithChips}>
      {hasChips && <QuickInquiryChips thread={thread} onSent={openThread} />}
      <Button
        icon="chat-outline"
        label={t(hasInquired ? "chat.open" : "chat.writeMessage")}
        onPress={openThread}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  barWithChips: { paddingTop: spacing.sm },
});
