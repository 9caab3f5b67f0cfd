import type { ReactElement } from "react";

import type { MatingDetail } from "@/api/generated";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getPairName } from "@/utils/breeding";

import { ParentPhotos } from "./parent-photos";

type PairRowProps = Pick<ListRowProps, "subtitle" | "accessory" | "onPress"> & {
  mating: MatingDetail;
};

/** The parents of `mating`. `subtitle` defaults to their species. */
export function PairRow({ mating, ...rowProps }: PairRowProps): ReactElement {
  return (
    <ListRow
      leading={<ParentPhotos mating={mating} />}
      title={getPairName(mating)}
      titleLineCount={2}
      subtitle={getAnimalSpeciesName(mating)}
      {...rowProps}
    />
  );
}
