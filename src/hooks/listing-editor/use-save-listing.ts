import { useState } from "react";

import {
  createListing,
  updateListing,
  type ListingDetail,
  type UpdateListingRequest,
} from "@/api/generated";
import { refreshListingQueries } from "@/hooks/my-listings/listing-cache";
import { useCreateRequest } from "@/hooks/use-create-request";

type SaveListingResult = {
  savedListing: ListingDetail | undefined;
  saveListing: (body: UpdateListingRequest) => Promise<ListingDetail>;
};

/** Without `initialListing`, the first save creates a draft. Every later save updates that row. */
export function useSaveListing(initialListing: ListingDetail | undefined): SaveListingResult {
  const { sendCreate } = useCreateRequest();
  const [savedListing, setSavedListing] = useState(initialListing);

  async function saveListing(content: UpdateListingRequest): Promise<ListingDetail> {
    const update = ({ id }: ListingDetail) =>
      updateListing({ path: { listing_id: id }, body: content });
    const { data: listing } = savedListing
      ? await update(savedListing)
      : await sendCreate({ content, create: (body) => createListing({ body }), update });
    setSavedListing(listing);
    void refreshListingQueries(listing);
    return listing;
  }

  return { savedListing, saveListing };
}
