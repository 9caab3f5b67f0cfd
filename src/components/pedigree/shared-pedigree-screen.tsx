import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPublicPedigreeOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundState } from "@/components/ui/not-found-state";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { getAnimalSpeciesName } from "@/utils/animal";
import { formatBirthDate } from "@/utils/format-date";
import { formatSex } from "@/utils/sex";

import { PedigreeSkeleton } from "./pedigree-skeleton";
import { PedigreeTree } from "./pedigree-tree";

/** The read-only pedigree behind a link or a QR code. It needs no session. */
export function SharedPedigreeScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...getPublicPedigreeOptions({ path: { token } }), staleTime: 0 });
  // A cached pedigree may have been withdrawn since.
  const isConfirmed = query.isFetchedAfterMount && query.isSuccess;

  return (
    <Screen>
      <ScreenHeader title={t("pedigree.title")} />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <PedigreeSkeleton />
          </ScrollContent>
        }
        notFound={
          <NotFoundState
            title={t("pedigree.shared.invalidTitle")}
            message={t("pedigree.shared.invalidMessage")}
          />
        }
      >
        {({ animal, keeperName }) => (
          <ScrollContent onRefresh={query.refetch}>
            <Notice
              tone={isConfirmed ? "success" : "neutral"}
              title={t(isConfirmed ? "pedigree.shared.valid" : "pedigree.shared.unconfirmed")}
              message={t("pedigree.shared.keeper", { name: keeperName })}
            />
            <PedigreeTree root={animal} />
            <Section footnote={t("pedigree.shared.disclaimer")}>
              <ListGroup>
                <ListRow title={t("species.label")} value={getAnimalSpeciesName(animal)} />
                <ListRow title={t("listings.detail.sex")} value={formatSex(animal.sex)} />
                {!!animal.birthDate && (
                  <ListRow
                    title={t("animals.fields.birthDate")}
                    value={formatBirthDate(animal.birthDate, animal.birthDatePrecision)}
                  />
                )}
              </ListGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
