import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PasswordResetScreen } from "@/components/auth/password-reset-screen";

export default function PasswordResetRoute(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <PasswordResetScreen initialEmail={email} />;
}
