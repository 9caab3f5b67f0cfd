import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProofRole } from "@/api/generated";
import { listProofsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { openProofForm } from "@/hooks/proofs/proof-navigation";
import { openAnimalPicker } from "@/state/animal-picker";

import { ProofRow } from "./proof-row";

export function ProofListScreen({ proofRole }: { proofRole: ProofRole }): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listProofsInfiniteOptions({ query: { role: proofRole } }),
    ...cursorPagination,
  });

  async function selectAnimal(): Promise<void> {
    const animal = await openAnimalPicker({ title: t("proofs.list.selectAnimal") });
    if (animal) openProofForm(animal.id);
  }

  const issueAction = { label: t("proofs.issue"), icon: "plus", onPress: selectAnimal } as const;
  const purchasesAction = {
    label: t("account.links.purchases"),
    onPress: () => router.navigate("/account/purchases"),
  };

  return (
    <Screen>
      <ScreenHeader title={t("proofs.list.title")} actions={<IconButton {...issueAction} />} />
      <PagedList
        query={query}
        isGrouped
        header={
          <SegmentedControl
            options={Object.values(ProofRole).map((value) => ({
              value,
              label: t(`proofs.list.${value}.tab`),
            }))}
            value={proofRole}
            onChange={(role) => router.setParams({ role })}
          />
        }
        renderItem={(proof) => <ProofRow proof={proof} />}
        emptyState={
          <EmptyState
            illustration="snake"
            title={t(`proofs.list.${proofRole}.emptyTitle`)}
            message={t(`proofs.list.${proofRole}.emptyMessage`)}
            action={proofRole === "issuer" ? issueAction : purchasesAction}
          />
        }
      />
    </Screen>
  );
}
