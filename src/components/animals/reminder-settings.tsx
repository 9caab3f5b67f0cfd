import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PushPermissionNotice } from "@/components/notifications/push-permission-notice";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Stepper } from "@/components/ui/stepper";
import { SwitchRow } from "@/components/ui/switch-row";
import { useServices } from "@/services/services-context";
import { animalSettings$ } from "@/state/animal-settings";

const LAST_HOUR = 23;

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { push } = useServices();
  const isEnabled = useValue(animalSettings$.isReminderEnabled);
  const hour = useValue(animalSettings$.reminderHour);

  async function enableReminder(): Promise<void> {
    await push.register();
    animalSettings$.isReminderEnabled.set(true);
  }

  async function disableReminder(): Promise<void> {
    animalSettings$.isReminderEnabled.set(false);
    await push.cancelReminders();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t("animals.reminder.title")}
          subtitle={t("animals.reminder.hint")}
          value={isEnabled}
          onChange={isEnabled ? disableReminder : enableReminder}
        />
        {isEnabled && (
          <ListRow
            icon="clock-outline"
            title={t("animals.reminder.time", { hour })}
            accessory={
              <Stepper
                label={t("animals.reminder.hour")}
                value={hour}
                max={LAST_HOUR}
                onChange={(value) => animalSettings$.reminderHour.set(value)}
              />
            }
          />
        )}
      </ListGroup>
      {isEnabled && <PushPermissionNotice />}
    </>
  );
}
