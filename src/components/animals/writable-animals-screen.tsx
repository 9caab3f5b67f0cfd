import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { CHIP_SKELETONS, SkeletonLayout } from "@/components/ui/skeleton-layout";
import { useScheduledAnimals } from "@/hooks/animals/use-scheduled-animals";
import { acceptsRecords } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { NoAnimalsState } from "./no-animals-state";

const SKELETON = <SkeletonLayout rows={[{ height: 44 }, CHIP_SKELETONS]} listRowCount={6} />;

type WritableAnimalsScreenProps = {
  title: string;
  subtitle: string;
  children: (animals: ScheduledAnimal[]) => ReactNode;
};

/** Renders `children` once there is an animal that is neither archived nor read-only. */
export function WritableAnimalsScreen({
  title,
  subtitle,
  children,
}: WritableAnimalsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { animals, query } = useScheduledAnimals();
  const writableAnimals = animals?.filter(acceptsRecords) ?? [];
  const hasAnimals = writableAnimals.length > 0;

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={hasAnimals ? subtitle : undefined} backIcon="close" />
      {hasAnimals ? (
        children(writableAnimals)
      ) : (
        <ScrollContent>
          {animals ? (
            <NoAnimalsState
              illustration="gecko"
              title={t("animals.list.emptyTitle")}
              message={t("animals.list.emptyMessage")}
            />
          ) : (
            <QueryFallback query={query} skeleton={SKELETON} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
