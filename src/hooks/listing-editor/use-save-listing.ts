import { useRef, useState } from "react";

import {
  createListing,
  updateListing,
  type ListingDetail,
  type UpdateListingRequest,
} from "@/api/generated";
import { refreshListingQueries } from "@/hooks/my-listings/listing-cache";
import { useClientId } from "@/hooks/use-client-id";

async function sendUpdate(listingId: string, body: UpdateListingRequest): Promise<ListingDetail> {
  const { data } = await updateListing({ path: { listing_id: listingId }, body });
  return data;
}

type SaveListingResult = {
  savedListing: ListingDetail | undefined;
  saveListing: (body: UpdateListingRequest) => Promise<ListingDetail>;
};

/** Without `initialListing`, the first save creates a draft. Every later save updates that row. */
export function useSaveListing(initialListing: ListingDetail | undefined): SaveListingResult {
  const { getClientId } = useClientId();
  const [savedListing, setSavedListing] = useState(initialListing);
  const hasSentCreateRef = useRef(false);

  async function createDraft(body: UpdateListingRequest): Promise<ListingDetail> {
    const isRetry = hasSentCreateRef.current;
    hasSentCreateRef.current = true;
    const { data: draft } = await createListing({ body: { ...body, clientId: getClientId() } });
    // If only the response was lost, a retry returns the row with the first attempt's content.
    return isRetry ? sendUpdate(draft.id, body) : draft;
  }

  async function saveListing(body: UpdateListingRequest): Promise<ListingDetail> {
    const listing = await (savedListing ? sendUpdate(savedListing.id, body) : createDraft(body));
    setSavedListing(listing);
    void refreshListingQueries(listing);
    return listing;
  }

  return { savedListing, saveListing };
}
