import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegalRow } from "@/components/legal/legal-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";

const DATA_CREDITS = ["species", "incubation", "protection", "postcodes"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("account.about.title")} />
      <ScrollContent>
        <ScreenIntro
          illustration="mark"
          title={t("common.appName")}
          message={t("account.about.version", { version: Constants.expoConfig?.version })}
        />
        <ListGroup>
          <LegalRow page="imprint" />
          <LegalRow page="licenses" />
        </ListGroup>
        <Section caption={t("account.about.credits")} footnote={t("account.about.disclaimer")}>
          <ListGroup>
            {DATA_CREDITS.map((key) => (
              <ListRow
                key={key}
                title={t(`account.about.${key}.title`)}
                subtitle={t(`account.about.${key}.credit`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
