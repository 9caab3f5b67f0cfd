import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MatingItem } from "@/api/generated";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { PagedList } from "@/components/ui/paged-list";
import { useMatings } from "@/hooks/breeding/use-breeding-queries";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getOffspringKind } from "@/utils/breeding";
import { formatCalendarDate } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";

import { PairRow } from "./pair-row";

type MatingListProps = {
  header?: ReactNode;
  onSelect: (matingId: string) => void;
  onAdd: () => void;
};

/** The user's matings, with the button that adds one. */
export function MatingList({ header, onSelect, onAdd }: MatingListProps): ReactElement {
  const { t } = useTranslation();
  const query = useMatings();

  function formatHistory(mating: MatingItem): string {
    const count = mating.clutchCount;
    return joinDetails(
      formatCalendarDate(mating.date),
      count > 0 && t(`breeding.${getOffspringKind(mating)}.total`, { count }),
    );
  }

  return (
    <>
      <PagedList
        query={query}
        header={header}
        isGrouped
        hasFloatingButton
        renderItem={(mating) => (
          <PairRow
            mating={mating}
            subtitle={`${getAnimalSpeciesName(mating)}\n${formatHistory(mating)}`}
            onPress={() => onSelect(mating.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="egg"
            title={t("breeding.empty.title")}
            message={t("breeding.empty.message")}
          />
        }
      />
      <FloatingActionButton label={t("breeding.mating.title")} onPress={onAdd} />
    </>
  );
}
