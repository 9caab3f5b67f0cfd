import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ClutchStage } from "@/api/generated";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { PagedList } from "@/components/ui/paged-list";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { useBreedingAccess } from "@/hooks/breeding/use-breeding-access";
import { useClutches } from "@/hooks/breeding/use-breeding-queries";

import { ClutchCard } from "./clutch-card";

export const CLUTCH_CARD_SKELETONS = [{ height: 150 }, { height: 150 }, { height: 150 }];

type ClutchListProps = { stage: ClutchStage; header: ReactNode };

export function ClutchList({ stage, header }: ClutchListProps): ReactElement {
  const { t } = useTranslation();
  const query = useClutches(stage);
  const { openMatingSelection } = useBreedingAccess();

  return (
    <>
      <PagedList
        query={query}
        header={header}
        skeleton={<SkeletonLayout rows={CLUTCH_CARD_SKELETONS} />}
        hasFloatingButton
        renderItem={(clutch) => <ClutchCard clutch={clutch} />}
        emptyState={
          <EmptyState
            illustration="egg"
            title={t(`breeding.empty.${stage}.title`)}
            message={t(`breeding.empty.${stage}.message`)}
          />
        }
      />
      <FloatingActionButton label={t("breeding.addClutch")} onPress={openMatingSelection} />
    </>
  );
}
