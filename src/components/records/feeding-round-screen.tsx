import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoAnimalsState } from "@/components/animals/no-animals-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { acceptsRecords } from "@/utils/animal";

import { FeedingRoundForm } from "./feeding-round-form";

export function FeedingRoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { animals, query } = useScheduledAnimals();
  const writableAnimals = animals?.filter(acceptsRecords) ?? [];
  const hasAnimals = writableAnimals.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t("records.round.title")}
        subtitle={hasAnimals ? t("records.round.hint") : undefined}
        backIcon="close"
      />
      {hasAnimals ? (
        <FeedingRoundForm animals={writableAnimals} />
      ) : (
        <ScrollContent>
          {animals ? (
            <NoAnimalsState
              illustration="feeder-insect"
              title={t("animals.due.emptyTitle")}
              message={t("animals.due.emptyMessage")}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList />} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
