import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/list-group";
import { SwitchRow } from "@/components/ui/switch-row";
import { updateVacation } from "@/hooks/my-listings/vacation";

export function VacationSwitch({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({ mutationFn: updateVacation });

  return (
    <ListGroup>
      <SwitchRow
        icon="palm-tree"
        title={t("myListings.vacation.title")}
        subtitle={t(isEnabled ? "myListings.vacation.enabled" : "myListings.vacation.disabled")}
        value={isPending ? variables : isEnabled}
        disabled={isPending}
        onChange={mutate}
      />
    </ListGroup>
  );
}
