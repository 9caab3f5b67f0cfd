import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SignInScreen } from "@/components/auth/sign-in-screen";

export default function SignInRoute(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <SignInScreen initialEmail={email} />;
}
