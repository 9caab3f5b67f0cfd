import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getManagedExpoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { QueryScreen } from "@/components/ui/query-screen";

import { ExpoForm } from "./expo-form";

export function EditExpoScreen({ expoId }: { expoId: string }): ReactElement {
  const { t } = useTranslation();
  // The form must not start from a cached expo, since saving replaces every field.
  const query = useQuery({ ...getManagedExpoOptions({ path: { expo_id: expoId } }), gcTime: 0 });
  const fetchedExpo = query.isFetchedAfterMount ? query.data : undefined;

  return (
    <QueryScreen query={{ ...query, data: fetchedExpo }} title={t("expos.form.editTitle")}>
      {(expo) => <ExpoForm expo={expo} />}
    </QueryScreen>
  );
}
