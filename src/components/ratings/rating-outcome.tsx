import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnRating } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { StarRating } from "@/components/ui/star-rating";

/** The buyer's rating of a purchase that can no longer be rated. */
export function RatingOutcome({ rating }: { rating: OwnRating | null }): ReactElement {
  const { t } = useTranslation();

  if (!rating) {
    return <ListRow title={t("ratings.closed.title")} subtitle={t("ratings.closed.message")} />;
  }
  return (
    <ListRow
      title={t("ratings.own")}
      subtitle={rating.isRemoved ? t("ratings.removed") : rating.text}
      accessory={<StarRating value={rating.stars} />}
    />
  );
}
