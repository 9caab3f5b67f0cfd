import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { formatAge, formatCalendarDate } from "@/utils/format-date";

export function ListingAttributes({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { morph, subspecies, birthDate, birthDatePrecision, publishedAt } = listing;
  const rows = [
    { title: t("listings.detail.morph"), value: morph },
    { title: t("listings.detail.subspecies"), value: subspecies },
    {
      title: t("listings.detail.age"),
      value: birthDate && formatAge(birthDate, birthDatePrecision),
    },
    {
      title: t("listings.detail.publishedAt"),
      value: publishedAt && formatCalendarDate(publishedAt),
    },
  ].filter((row) => row.value);
  if (rows.length === 0) return null;

  return (
    <Section title={t("listings.detail.attributes")}>
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
    </Section>
  );
}
