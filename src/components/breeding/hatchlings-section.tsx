import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { Section } from "@/components/ui/section";
import type { Hatchling } from "@/hooks/breeding/use-hatchlings";
import { joinDetails } from "@/utils/animal";

const PAGE_SIZE = 12;

/** Renders nothing without `hatchlings`. */
export function HatchlingsSection({
  hatchlings,
}: {
  hatchlings: Hatchling[];
}): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (hatchlings.length === 0) return null;

  return (
    <Section caption={t("breeding.hatchlings.section")}>
      <ListGroup>
        {hatchlings.slice(0, visibleCount).map(({ animal, listing, isPublished }) => (
          <ListRow
            key={animal.id}
            leading={<AnimalThumbnail animal={animal} />}
            title={animal.name}
            subtitle={joinDetails(
              t(`common.sex.${animal.sex}`),
              animal.morph,
              animal.archived && t("animals.status.archived"),
            )}
            trailing={
              listing && (
                <Pill
                  label={t(
                    isPublished ? "breeding.hatchlings.listed" : "breeding.hatchlings.draft",
                  )}
                  tone={isPublished ? "success" : "neutral"}
                />
              )
            }
            hasChevron
            onPress={() => router.push({ pathname: "/animals/[id]", params: { id: animal.id } })}
          />
        ))}
      </ListGroup>
      {visibleCount < hatchlings.length && (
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
