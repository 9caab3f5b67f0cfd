import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/radio-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { settings$ } from "@/state/settings";

const LANGUAGES = ["system", "de", "en"] as const;
const APPEARANCES = [
  { value: "system", icon: "cellphone" },
  { value: "light", icon: "weather-sunny" },
  { value: "dark", icon: "weather-night" },
] as const;

export function DisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useValue(settings$.language);
  const appearance = useValue(settings$.appearance);

  return (
    <Screen>
      <ScreenHeader title={t("account.display.title")} />
      <ScrollContent>
        <Section
          caption={t("account.display.language")}
          footnote={t("account.display.languageHint")}
        >
          <ListGroup>
            {LANGUAGES.map((value) => (
              <RadioRow
                key={value}
                title={t(`account.display.options.${value}`)}
                isSelected={value === language}
                onPress={() => settings$.language.set(value)}
              />
            ))}
          </ListGroup>
        </Section>
        <Section caption={t("account.display.appearance")}>
          <ListGroup>
            {APPEARANCES.map(({ value, icon }) => (
              <RadioRow
                key={value}
                icon={icon}
                title={t(`account.display.options.${value}`)}
                isSelected={value === appearance}
                onPress={() => settings$.appearance.set(value)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
