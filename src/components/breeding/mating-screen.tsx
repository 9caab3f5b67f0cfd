import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/errors";
import type { MatingDetail } from "@/api/generated";
import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { openAnimal } from "@/hooks/animals/animal-navigation";
import { useAnimal } from "@/hooks/animals/use-animals";
import { useBreedingAccess } from "@/hooks/breeding/use-breeding-access";
import { useMating, useMatingClutches } from "@/hooks/breeding/use-breeding-queries";
import { useMatingMenu } from "@/hooks/breeding/use-mating-menu";
import { getAnimalIllustration, getAnimalSpeciesName } from "@/utils/animal";
import { getOffspringKind, getPairName } from "@/utils/breeding";
import { formatCalendarDate } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";

import { ClutchCard } from "./clutch-card";
import { NoteSection } from "./note-section";

const CLUTCHES_SKELETON = <SkeletonLayout rows={[{ height: 124 }]} />;
const SKELETON = (
  <ScrollContent>
    <SkeletonList rowCount={3} />
    {CLUTCHES_SKELETON}
  </ScrollContent>
);

export function MatingScreen({ matingId }: { matingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMating(matingId);

  return (
    <Screen>
      {(!query.data || isNotFoundError(query.error)) && (
        <ScreenHeader title={t("breeding.mating.title")} />
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {(mating) => <MatingOverview mating={mating} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

type MatingOverviewProps = { mating: MatingDetail; onRefresh: () => unknown };

function MatingOverview({ mating, onRefresh }: MatingOverviewProps): ReactElement {
  const { t } = useTranslation();
  const clutchesQuery = useMatingClutches(mating.id);
  const showMenu = useMatingMenu(mating);
  const { openNewClutch } = useBreedingAccess();
  const kind = getOffspringKind(mating);

  return (
    <>
      <ScreenHeader
        title={getPairName(mating)}
        subtitle={getAnimalSpeciesName(mating)}
        actions={<IconButton icon="dots-horizontal" label={t("common.more")} onPress={showMenu} />}
      />
      <PagedList
        query={clutchesQuery}
        renderItem={(clutch) => <ClutchCard clutch={clutch} hasParents={false} />}
        skeleton={CLUTCHES_SKELETON}
        onRefresh={onRefresh}
        header={
          <>
            <ListGroup>
              <ParentRow sex="male" animalId={mating.maleId} name={mating.maleName} />
              <ParentRow sex="female" animalId={mating.femaleId} name={mating.femaleName} />
              <ListRow
                icon="heart-outline"
                title={t("breeding.mating.title")}
                value={formatCalendarDate(mating.date)}
                valueVariant="figure"
              />
            </ListGroup>
            <NoteSection note={mating.note} />
            <Section caption={t(`breeding.${kind}.plural`)} />
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            illustration={mating.isLiveBearing ? getAnimalIllustration(mating) : "egg"}
            title={t(`breeding.${kind}.emptyTitle`)}
            message={t(`breeding.${kind}.emptyMessage`)}
          />
        }
      />
      <BottomBar>
        <Button
          label={t(`breeding.${kind}.add`)}
          icon="plus"
          onPress={() => openNewClutch(mating.id)}
        />
      </BottomBar>
    </>
  );
}

type ParentRowProps = { sex: "male" | "female"; animalId: string | null; name: string | null };

function ParentRow({ sex, animalId, name }: ParentRowProps): ReactElement {
  const { t } = useTranslation();
  const animal = useAnimal(animalId);

  return (
    <ListRow
      leading={
        animal ? (
          <AnimalThumbnail animal={animal} />
        ) : (
          <IconDisc icon={`gender-${sex}`} tone="neutral" size={48} />
        )
      }
      title={name ?? t("breeding.mating.maleSources.unknown")}
      titleLineCount={2}
      subtitle={joinDetails(
        t(`breeding.mating.${sex}`),
        animal?.morph,
        animal?.archived && t("animals.status.archived"),
        !animalId && t("breeding.mating.withoutProfile"),
      )}
      onPress={animal && (() => openAnimal(animal.id))}
    />
  );
}
