import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { UserAvatar } from "@/components/users/user-avatar";
import {
  QUEUE_STATUSES,
  useVerificationQueue,
  type QueueStatus,
} from "@/hooks/verification/use-verification-queue";
import { formatRelativeTime } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";
import { formatEvidenceKinds } from "@/utils/verification";

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>("pending");
  const query = useVerificationQueue(status);

  return (
    <Screen>
      <ScreenHeader title={t("verification.queue.title")} />
      <PagedList
        query={query}
        isGrouped
        header={
          <SegmentedControl
            label={t("verification.facts.status")}
            options={QUEUE_STATUSES.map((value) => ({
              value,
              label: t(`verification.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={({ id, user, evidenceKinds, createdAt }) => (
          <ListRow
            leading={<UserAvatar user={user} />}
            title={user.displayName}
            titleLineCount={1}
            subtitle={joinDetails(
              formatRelativeTime(createdAt),
              formatEvidenceKinds(evidenceKinds),
            )}
            onPress={() => router.navigate(`/moderation/verifications/${id}`)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="agama"
            title={t(`verification.queue.empty.${status}.title`)}
            message={t(`verification.queue.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
