import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { findMissingFileIds, putFile } from '../api/files.js';
import * as leasesApi from '../api/leases.js';
import { useDatabase } from '../context/database.js';
import { usePagedQuery } from './usePagedQuery.js';

export const getListingKey = (listingId) => ['listing', listingId];

/** `filter` has the fields of `listingFilterSchema`. */
export function useLiveListings(filter) {
  const { api } = useDatabase();
  return usePagedQuery(['listings', 'live', filter], (cursor) =>
    leasesApi.getListings(api, filter, cursor),
  );
}

export function useOwnListings() {
  const { api } = useDatabase();
  return usePagedQuery(['listings', 'own'], (cursor) => leasesApi.getOwnListings(api, cursor));
}

export function useListing(listingId) {
  const { api } = useDatabase();
  return useQuery({
    queryKey: getListingKey(listingId),
    queryFn: () => leasesApi.getListing(api, listingId),
  });
}

export function useListingPhotoSource(listingId, photoId) {
  const { api } = useDatabase();
  return useMemo(
    () => photoId && leasesApi.createListingPhotoSource(api, listingId, photoId),
    [api, listingId, photoId],
  );
}

/** Without `storedListingId`, the actions are for a new listing, whose id a retry keeps. */
export function useListingActions(storedListingId) {
  const { api, files } = useDatabase();
  const queryClient = useQueryClient();
  const [newListingId] = useState(() => createUuid());
  const listingId = storedListingId ?? newListingId;
  const queryKey = getListingKey(listingId);

  function cacheListing(listing) {
    queryClient.setQueryData(queryKey, listing);
    queryClient.invalidateQueries({ queryKey: ['listings'] });
    return listing;
  }

  async function saveListing(listing) {
    for (const photoId of await findMissingFileIds(api, listing.photoIds)) {
      await putFile(api, photoId, await files.readBytes(photoId));
    }
    return cacheListing(await leasesApi.postListing(api, { ...listing, id: listingId }));
  }

  const closeListing = async () => cacheListing(await leasesApi.postListingClose(api, listingId));

  async function reportListing(report) {
    await leasesApi.postListingReport(api, listingId, report);
    await queryClient.invalidateQueries({ queryKey });
  }

  return { saveListing, closeListing, reportListing };
}
