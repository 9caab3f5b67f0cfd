import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";
import type { DeliveryStatus } from "@/hooks/chat/message-rows";

const ICONS: Record<DeliveryStatus, { name: IconName; color: ColorName }> = {
  pending: { name: "clock-outline", color: "textSecondary" },
  failed: { name: "alert-circle", color: "danger" },
  sent: { name: "check", color: "textSecondary" },
  read: { name: "check-all", color: "info" },
};

export function DeliveryIcon({ status }: { status: DeliveryStatus }): ReactElement {
  return <Icon {...ICONS[status]} size={14} />;
}
