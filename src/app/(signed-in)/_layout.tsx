import type { ReactElement } from "react";

import { AnimalSync } from "@/components/animals/animal-sync";
import { AccountProvider } from "@/components/navigation/account-provider";
import { SignedInStack } from "@/components/navigation/signed-in-stack";
import { NotificationListener } from "@/components/notifications/notification-listener";

/** Keeps the tabs below a screen that a link opened, so that back has a target. */
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactElement {
  return (
    <AccountProvider>
      <SignedInStack />
      <NotificationListener />
      <AnimalSync />
    </AccountProvider>
  );
}
