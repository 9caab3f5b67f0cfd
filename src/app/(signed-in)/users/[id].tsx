import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SellerScreen } from "@/components/sellers/seller-screen";

export default function SellerRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();

  return <SellerScreen userId={id} initialTab={tab === "ratings" ? "ratings" : "listings"} />;
}
