import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TransferOffer } from "@/api/generated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { useTransfer } from "@/hooks/transfers/use-transfer";
import { useGoBack } from "@/hooks/use-go-back";

import { TransferPreview } from "./transfer-preview";

export function TransferScreen({ transferId }: { transferId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, acceptTransfer, isAccepting, isQuotaFull, confirmDecline, isDeclining } =
    useTransfer(transferId);

  return (
    <Screen>
      <ScreenHeader title={t("transfers.offer.title")} />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {(transfer) =>
          transfer.content ? (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <TransferPreview seller={transfer.seller} content={transfer.content} />
              </ScrollContent>
              <BottomBar>
                {isQuotaFull && (
                  <Notice
                    tone="accent"
                    icon="lock-outline"
                    title={t("transfers.quota.title")}
                    message={t("transfers.quota.message")}
                    action={{
                      label: t("animals.actions.upgrade"),
                      onPress: () => showUpgradePrompt("animals"),
                    }}
                  />
                )}
                <Columns>
                  <Button
                    variant="secondary"
                    label={t("transfers.offer.decline")}
                    isLoading={isDeclining}
                    disabled={isAccepting}
                    onPress={confirmDecline}
                  />
                  <Button
                    label={t("transfers.offer.accept")}
                    isLoading={isAccepting}
                    disabled={isDeclining}
                    onPress={acceptTransfer}
                  />
                </Columns>
              </BottomBar>
            </>
          ) : (
            <TransferOutcome transfer={transfer} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function TransferOutcome({ transfer }: { transfer: TransferOffer }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { status, receivedAnimalId } = transfer;
  const outcome = status === "accepted" || status === "declined" ? status : "withdrawn";

  return (
    <EmptyState
      illustration="terrarium"
      title={t(`transfers.outcomes.${outcome}.title`)}
      message={t(`transfers.outcomes.${outcome}.message`)}
      action={
        receivedAnimalId
          ? {
              label: t("proofs.actions.openAnimal"),
              onPress: () => router.replace(`/animals/${receivedAnimalId}`),
            }
          : { label: t("common.done"), onPress: goBack }
      }
    />
  );
}
