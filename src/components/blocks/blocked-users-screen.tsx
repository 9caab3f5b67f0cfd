import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BlockedUser } from "@/api/generated";
import { listBlockedUsersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination } from "@/api/pagination";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { UserAvatar } from "@/components/users/user-avatar";
import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { formatCalendarDate } from "@/utils/format-date";
import { getUserName } from "@/utils/user-name";

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listBlockedUsersInfiniteOptions(), ...cursorPagination });
  const hasBlockedUsers = !!query.data?.pages[0]?.items.length;

  return (
    <Screen>
      <ScreenHeader title={t("blocks.title")} />
      <PagedList
        query={query}
        isGrouped
        getItemKey={({ user }) => user.id}
        renderItem={(blockedUser) => <BlockedUserRow {...blockedUser} />}
        footer={hasBlockedUsers && <AppText variant="secondary">{t("blocks.footnote")}</AppText>}
        emptyState={
          <EmptyState
            illustration="tortoise"
            title={t("blocks.empty.title")}
            message={t("blocks.empty.message")}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user, blockedAt }: BlockedUser): ReactElement {
  const { t } = useTranslation();
  const { unblockUser, isPending } = useBlockUser();
  const displayName = getUserName(user);

  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={displayName}
      titleLineCount={2}
      subtitle={t("blocks.since", { date: formatCalendarDate(blockedAt) })}
      accessory={
        <Button
          isCompact
          variant="secondary"
          label={t("blocks.unblock.shortAction")}
          disabled={isPending}
          onPress={() => unblockUser({ id: user.id, displayName })}
        />
      }
    />
  );
}
