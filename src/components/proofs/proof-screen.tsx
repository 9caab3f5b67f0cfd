import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getProofOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ALWAYS_PERSISTED } from "@/api/query-persistence";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii } from "@/constants/theme";
import { useProofActions } from "@/hooks/proofs/use-proof-actions";

import { ProofContent } from "./proof-content";

export function ProofScreen({ proofId }: { proofId: string }): ReactElement {
  const { t } = useTranslation();
  const { showMenu, isRevoking, sharePdf, isSharing } = useProofActions();
  // A breeder shows the code at expos, often without reception.
  const query = useQuery({
    ...getProofOptions({ path: { proof_id: proofId } }),
    meta: ALWAYS_PERSISTED,
  });
  const proof = query.data;

  return (
    <Screen>
      <ScreenHeader
        title={t("proofs.title")}
        actions={
          proof && (
            <IconButton
              icon="dots-horizontal"
              label={t("common.more")}
              isLoading={isRevoking}
              onPress={() => showMenu(proof)}
            />
          )
        }
      />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <Skeleton height={306} radius={radii.panel} />
            <SkeletonList />
          </ScrollContent>
        }
      >
        {(loadedProof) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ProofContent proof={loadedProof} />
            </ScrollContent>
            <BottomBar>
              <Button
                icon="share-variant-outline"
                label={t("proofs.actions.sharePdf")}
                variant={loadedProof.isRevoked ? "secondary" : "accent"}
                isLoading={isSharing}
                onPress={() => sharePdf(loadedProof)}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
