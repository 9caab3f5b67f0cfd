import type { ReactElement } from "react";

import type { MatingDetail } from "@/api/generated";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getPairName } from "@/utils/breeding";

import { ParentPhotos } from "./parent-photos";

type PairRowProps = Pick<ListRowProps, "subtitle" | "accessory" | "onPress"> & {
  mating: MatingDetail;
};

/** The parents of `mating`. `subtitle` defaults to their species. */
export function PairRow({ mating, ...rowProps }: PairRowProps): ReactElement {
  const isCrowded = useIsNarrowScreen() && !!rowProps.accessory;

  return (
    <ListRow
      leading={!isCrowded && <ParentPhotos mating={mating} />}
      title={getPairName(mating)}
      titleLineCount={2}
      subtitle={getAnimalSpeciesName(mating)}
      {...rowProps}
    />
  );
}
