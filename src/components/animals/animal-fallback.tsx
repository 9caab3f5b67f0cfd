import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/not-found-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SkeletonForm } from "@/components/ui/skeleton-form";
import { useAnimals } from "@/hooks/animals/use-animals";

/** The state of a screen whose animal is not on the phone. */
export function AnimalFallback({ skeleton }: { skeleton?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { animals, query } = useAnimals();

  if (!animals || query.isFetching || query.error) {
    return <QueryFallback query={query} skeleton={skeleton ?? <SkeletonForm />} />;
  }
  return (
    <NotFoundState
      title={t("animals.detail.notFoundTitle")}
      message={t("animals.detail.notFoundMessage")}
    />
  );
}
