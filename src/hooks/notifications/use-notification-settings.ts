import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { showErrorToast } from "@/api/errors";
import type { NotificationSetting, NotificationSettings } from "@/api/generated";
import {
  getNotificationSettingsOptions,
  updateNotificationSettingMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";

async function cacheSetting(setting: NotificationSetting): Promise<void> {
  const { queryKey } = getNotificationSettingsOptions();
  const replaceItem = (item: NotificationSetting) =>
    item.category === setting.category && item.channel === setting.channel ? setting : item;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && { items: data.items.map(replaceItem) });
}

type NotificationSettingsResult = {
  query: UseQueryResult<NotificationSettings>;
  saveSetting: (body: NotificationSetting) => void;
};

export function useNotificationSettings(): NotificationSettingsResult {
  const query = useQuery(getNotificationSettingsOptions());
  const { mutate } = useMutation({
    ...updateNotificationSettingMutation(),
    // Mutations of one scope run in order, so the last tap on a switch wins.
    scope: { id: "notificationSettings" },
    onMutate: ({ body }) => cacheSetting(body),
    onError: (error, { body }) => {
      showErrorToast(error);
      return cacheSetting({ ...body, isEnabled: !body.isEnabled });
    },
  });

  return { query, saveSetting: (body: NotificationSetting) => mutate({ body }) };
}
