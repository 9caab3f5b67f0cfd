import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getManagedExpoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonForm } from "@/components/ui/skeleton-form";

import { ExpoForm } from "./expo-form";

export function EditExpoScreen({ expoId }: { expoId: string }): ReactElement {
  const { t } = useTranslation();
  // The form must not start from a cached expo, since saving replaces every field.
  const query = useQuery({ ...getManagedExpoOptions({ path: { expo_id: expoId } }), gcTime: 0 });
  if (query.data && query.isFetchedAfterMount) return <ExpoForm expo={query.data} />;

  return (
    <Screen>
      <ScreenHeader title={t("expos.form.editTitle")} />
      <QueryFallback
        query={query}
        skeleton={
          <ScrollContent>
            <SkeletonForm />
          </ScrollContent>
        }
      />
    </Screen>
  );
}
