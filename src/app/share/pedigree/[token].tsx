import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SharedPedigreeScreen } from "@/components/pedigree/shared-pedigree-screen";

export default function SharedPedigreeRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <SharedPedigreeScreen token={token} />;
}
