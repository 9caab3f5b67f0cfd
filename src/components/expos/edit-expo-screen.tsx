import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getManagedExpoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { QueryScreen } from "@/components/ui/query-screen";
import { useEditorQuery } from "@/hooks/use-editor-query";

import { ExpoForm } from "./expo-form";

export function EditExpoScreen({ expoId }: { expoId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditorQuery(getManagedExpoOptions({ path: { expo_id: expoId } }));

  return (
    <QueryScreen query={query} title={t("expos.form.editTitle")}>
      {(expo) => <ExpoForm expo={expo} />}
    </QueryScreen>
  );
}
