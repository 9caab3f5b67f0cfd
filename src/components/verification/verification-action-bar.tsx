import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationReview } from "@/api/generated";
import { flattenPages } from "@/api/pagination";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button, type ButtonAction } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import type { Decision } from "@/hooks/verification/use-decision-form";
import { useVerificationQueue } from "@/hooks/verification/use-verification-queue";

export function VerificationActionBar({ request }: { request: VerificationReview }): ReactNode {
  const { t } = useTranslation();
  const pendingRequests = flattenPages(useVerificationQueue("pending").data);
  const nextRequest = pendingRequests.find(({ id }) => id !== request.id);
  const canWithdraw = request.status === "approved";

  const createDecisionAction = (decision: Decision): ButtonAction => ({
    label: t(`verification.decisions.${decision}.action`),
    onPress: () =>
      router.navigate({
        pathname: "/half-sheets/verification-decision",
        params: { requestId: request.id, decision },
      }),
  });

  if (request.status === "pending") {
    return (
      <BottomBar>
        <Columns>
          <Button {...createDecisionAction("reject")} variant="secondary" />
          <Button {...createDecisionAction("approve")} />
        </Columns>
      </BottomBar>
    );
  }
  if (!nextRequest && !canWithdraw) return null;

  return (
    <BottomBar>
      {nextRequest && (
        <Button
          icon="arrow-right"
          label={t("verification.review.next")}
          onPress={() => router.replace(`/moderation/verifications/${nextRequest.id}`)}
        />
      )}
      {canWithdraw && <Button {...createDecisionAction("withdraw")} variant="danger" />}
    </BottomBar>
  );
}
