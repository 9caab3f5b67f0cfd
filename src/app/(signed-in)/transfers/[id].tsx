import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TransferScreen } from "@/components/transfers/transfer-screen";

export default function TransferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransferScreen transferId={id} />;
}
