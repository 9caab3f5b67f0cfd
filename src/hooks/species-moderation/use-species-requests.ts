import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { PageSpeciesRequest } from "@/api/generated";
import {
  decideSpeciesRequestMutation,
  listSpeciesRequestsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { cursorPagination, type PagedQuery } from "@/api/pagination";
import {
  MODERATION_QUERY_OPTIONS,
  refreshAfterModeration,
} from "@/hooks/moderation/moderation-cache";
import { useServices } from "@/services/services-context";
import { openSpeciesPicker } from "@/state/species-picker";
import { showToast } from "@/state/toast";

type SpeciesRequestsResult = {
  query: PagedQuery<PageSpeciesRequest>;
  showRequestMenu: (name: string) => void;
};

export function useSpeciesRequests(): SpeciesRequestsResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const query = useInfiniteQuery({
    ...listSpeciesRequestsInfiniteOptions(),
    ...cursorPagination,
    ...MODERATION_QUERY_OPTIONS,
  });
  const { mutate: decideRequest } = useMutation({
    ...decideSpeciesRequestMutation(),
    onSuccess: (_data, { body }) => {
      const action = body.speciesId ? "resolve_species_request" : "dismiss_species_request";
      refreshAfterModeration();
      showToast(t(`moderation.actions.${action}`));
    },
  });

  const linkExistingSpecies = async (name: string) => {
    const species = await openSpeciesPicker();
    if (species) decideRequest({ body: { name, speciesId: species.id } });
  };

  const showRequestMenu = (name: string) =>
    dialogs.showMenu({
      title: name,
      actions: [
        {
          label: t("speciesModeration.requests.add"),
          icon: "plus",
          onSelect: () =>
            router.navigate({
              pathname: "/moderation/species/new",
              params: { requestedName: name },
            }),
        },
        {
          label: t("speciesModeration.requests.link"),
          icon: "link-variant",
          onSelect: () => void linkExistingSpecies(name),
        },
        {
          label: t("speciesModeration.requests.dismiss"),
          icon: "close",
          isDestructive: true,
          onSelect: () => decideRequest({ body: { name, speciesId: null } }),
        },
      ],
    });

  return { query, showRequestMenu };
}
