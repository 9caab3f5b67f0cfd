import { useValue } from "@legendapp/state/react";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "@/api/authentication";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { useLanguageSync } from "@/hooks/account/use-language-sync";
import { AccountContext } from "@/hooks/use-account";
import { session$ } from "@/state/session";

/** Renders `children` once the account is known, from the offline cache or the server. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useValue(session$.userId) !== null;
  const accountQuery = useQuery({
    ...getAccountOptions(),
    enabled: isSignedIn,
    meta: ALWAYS_PERSISTED,
  });
  useLanguageSync(accountQuery.data);

  if (accountQuery.data) {
    return <AccountContext value={accountQuery.data}>{children}</AccountContext>;
  }
  return (
    <Screen edges={["top", "bottom"]}>
      <QueryFallback
        query={accountQuery}
        skeleton={<EmptyState illustration="mark" title={t("common.appName")} />}
      />
      {accountQuery.isError && (
        <Button label={t("auth.signOut.action")} variant="ghost" onPress={signOut} />
      )}
    </Screen>
  );
}
