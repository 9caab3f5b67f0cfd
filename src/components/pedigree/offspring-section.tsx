import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SexIcon } from "@/components/ui/sex-icon";
import { openAnimal } from "@/hooks/animals/animal-navigation";
import type { OwnAnimal } from "@/utils/animal";
import { joinDetails } from "@/utils/join-text";
import { formatMorphAndYear } from "@/utils/pedigree";

const PAGE_SIZE = 12;

type OffspringSectionProps = {
  offspring: OwnAnimal[];
  renderStatus?: (animal: OwnAnimal) => ReactNode;
};

/** Renders nothing without `offspring`. */
export function OffspringSection({
  offspring,
  renderStatus,
}: OffspringSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (offspring.length === 0) return null;

  return (
    <Section caption={t("pedigree.offspring.title", { total: offspring.length })}>
      <ListGroup>
        {offspring.slice(0, visibleCount).map((animal) => (
          <ListRow
            key={animal.id}
            leading={<AnimalThumbnail animal={animal} />}
            title={animal.name}
            titleLineCount={2}
            subtitle={joinDetails(
              formatMorphAndYear(animal),
              animal.archived && t("pedigree.archived"),
            )}
            accessory={renderStatus?.(animal)}
            trailing={<SexIcon sex={animal.sex} size={18} />}
            subtitleLineCount={2}
            hasChevron
            onPress={() => openAnimal(animal.id)}
          />
        ))}
      </ListGroup>
      {visibleCount < offspring.length && (
        <Button
          label={t("pedigree.offspring.showMore")}
          variant="ghost"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
