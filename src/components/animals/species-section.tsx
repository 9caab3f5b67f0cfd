import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SpeciesSummary } from "@/api/generated";
import { getSpeciesProtectionOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ProtectionNotice } from "@/components/listings/protection-notice";
import { ScientificName } from "@/components/species/scientific-name";
import { SpeciesThumbnail } from "@/components/species/species-thumbnail";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { getSpeciesName } from "@/utils/species";

type SpeciesSectionProps = { species: SpeciesSummary; subspecies: string | null };

/** The species of an own animal, and what the law asks of its keeper. */
export function SpeciesSection({ species, subspecies }: SpeciesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { data: protection } = useQuery(
    getSpeciesProtectionOptions({
      path: { species_id: species.id },
      query: { subspecies: subspecies ?? "" },
    }),
  );

  return (
    <Section caption={t("species.label")}>
      <ListGroup>
        <ListRow
          leading={<SpeciesThumbnail species={species} />}
          title={getSpeciesName(species)}
          subtitle={<ScientificName name={species.scientificName} />}
        />
      </ListGroup>
      {protection && <ProtectionNotice protection={protection} />}
    </Section>
  );
}
