import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listVerificationsInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { UserAvatar } from "@/components/users/user-avatar";
import { formatRelativeTime } from "@/utils/format-date";
import { formatEvidenceKinds } from "@/utils/verification";

const QUEUE_STATUSES = ["pending", "approved"] as const;

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof QUEUE_STATUSES)[number]>("pending");
  const query = useInfiniteQuery({
    ...listVerificationsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
  });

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
            subtitle={`${formatRelativeTime(createdAt)} · ${formatEvidenceKinds(evidenceKinds)}`}
            subtitleLineCount={2}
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
