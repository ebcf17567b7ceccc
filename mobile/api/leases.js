export const getListings = async (api, filter, cursor) =>
  (await api.get('/leases', { params: { ...filter, cursor } })).data;

export const getOwnListings = async (api, cursor) =>
  (await api.get('/leases/own', { params: { cursor } })).data;

export const getListing = async (api, listingId) =>
  (await api.get(`/leases/${listingId}`)).data.listing;

export const postListing = async (api, listing) =>
  (await api.post('/leases', listing)).data.listing;

export const postListingClose = async (api, listingId) =>
  (await api.post(`/leases/${listingId}/close`)).data.listing;

export const postListingReport = (api, listingId, report) =>
  api.post(`/leases/${listingId}/reports`, report);

/** Returns the `source` from which an image component loads the photo. */
export const createListingPhotoSource = (api, listingId, photoId) => ({
  uri: api.getUri({ url: `/leases/${listingId}/photos/${photoId}` }),
  headers: { Authorization: api.defaults.headers.Authorization },
});
