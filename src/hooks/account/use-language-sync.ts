import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { setCachedAccount } from "@/api/authentication";
import { updateLanguage, type Account, type Language } from "@/api/generated";
import { useIsOnline } from "@/hooks/use-is-online";

/** Sends the app's language to the server, which writes mails in it. It retries on reconnect. */
export function useLanguageSync(account: Account | undefined): void {
  const language = useTranslation().i18n.language as Language;
  const isOnline = useIsOnline();
  const isOutdated = account !== undefined && account.language !== language;

  useEffect(() => {
    if (!isOnline || !isOutdated) return;
    void updateLanguage({ body: { language }, throwOnError: false }).then(({ data }) => {
      if (data) setCachedAccount(data);
    });
  }, [isOnline, isOutdated, language]);
}
