import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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

  return (
    <Screen>
      <ScreenHeader
        title={t("records.round.title")}
        subtitle={t("records.round.hint")}
        backIcon="close"
      />
      {animals ? (
        <FeedingRoundForm animals={animals.filter(acceptsRecords)} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<SkeletonList />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
