import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationReview } from "@/api/generated";
import { getVerificationOptions } from "@/api/generated/@tanstack/react-query.gen";
import { EvidenceGrid } from "@/components/moderation/evidence-grid";
import { ReviewSkeleton } from "@/components/moderation/review-skeleton";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { UserAvatar } from "@/components/users/user-avatar";
import { VerificationActionBar } from "@/components/verification/verification-action-bar";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { joinDetails } from "@/utils/join-text";

import { VerificationFacts } from "./verification-facts";

export function VerificationReviewScreen({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    ...getVerificationOptions({ path: { request_id: requestId } }),
    ...MODERATION_QUERY_OPTIONS,
  });

  return (
    <Screen>
      <ScreenHeader title={t("verification.review.title")} />
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {(request) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ApplicantRows user={request.user} />
              <VerificationFacts request={request} />
              {request.status === "pending" ? (
                <Section caption={t("verification.documents.title")}>
                  <EvidenceGrid mediaIds={request.pageIds} kind="page" />
                </Section>
              ) : (
                <Notice tone="neutral" icon="shredder" message={t("verification.review.deleted")} />
              )}
            </ScrollContent>
            <VerificationActionBar request={request} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ApplicantRows({ user }: Pick<VerificationReview, "user">): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        leading={<UserAvatar user={user} />}
        title={user.displayName}

        subtitle={joinDetails(t(`account.profile.sellerTypes.${user.sellerType}`), user.postcode)}
        onPress={() => router.navigate(`/users/${user.id}`)}
      />
      {!!user.imprint && (
        <ListRow title={t("account.profile.imprint")} titleVariant="body" subtitle={user.imprint} />
      )}
    </ListGroup>
  );
}
