import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

const TERMS = [
  { key: "payment", icon: "credit-card-outline" },
  { key: "cancellation", icon: "autorenew" },
  { key: "downgrade", icon: "shield-check-outline" },
] as const;

export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section caption={t("billing.terms.title")}>
      <ListGroup>
        {TERMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`billing.terms.${key}.title`)}
            subtitle={t(`billing.terms.${key}.text`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
