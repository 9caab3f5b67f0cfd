import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationReview } from "@/api/generated";
import { getVerificationOptions } from "@/api/generated/@tanstack/react-query.gen";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { UserAvatar } from "@/components/users/user-avatar";
import type { Decision } from "@/hooks/verification/use-decision-form";
import { joinDetails } from "@/utils/join-text";

import { DocumentPages } from "./document-pages";
import { VerificationFacts } from "./verification-facts";

export function VerificationReviewScreen({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getVerificationOptions({ path: { request_id: requestId } }));

  const createDecisionAction = (decision: Decision) => ({
    label: t(`verification.decisions.${decision}.action`),
    onPress: () =>
      router.navigate({
        pathname: "/half-sheets/verification-decision",
        params: { requestId, decision },
      }),
  });

  return (
    <Screen>
      <ScreenHeader title={t("verification.review.title")} />
      <QueryView query={query}>
        {(request) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ApplicantRows user={request.user} />
              <VerificationFacts request={request} />
              {request.status === "pending" ? (
                <DocumentPages pageIds={request.pageIds} />
              ) : (
                <Notice tone="neutral" icon="shredder" message={t("verification.review.deleted")} />
              )}
            </ScrollContent>
            {request.status === "pending" && (
              <BottomBar>
                <Columns>
                  <Button {...createDecisionAction("reject")} variant="secondary" />
                  <Button {...createDecisionAction("approve")} />
                </Columns>
              </BottomBar>
            )}
            {request.status === "approved" && (
              <BottomBar>
                <Button {...createDecisionAction("withdraw")} variant="danger" />
              </BottomBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ApplicantRows({ user }: Pick<VerificationReview, "user">): ReactElement {
  const { t } = useTranslation();
  const facts = [t(`account.profile.sellerTypes.${user.sellerType}`), user.postcode];

  return (
    <ListGroup>
      <ListRow
        leading={<UserAvatar user={user} />}
        title={user.displayName}
        titleLineCount={1}
        subtitle={joinDetails(...facts)}
        onPress={() => router.navigate(`/users/${user.id}`)}
      />
      {!!user.imprint && (
        <ListRow title={t("account.profile.imprint")} titleVariant="body" subtitle={user.imprint} />
      )}
    </ListGroup>
  );
}
