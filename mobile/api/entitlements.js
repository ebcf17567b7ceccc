/** Resolves to the account, with whatever the server granted for `receipt`. */
export const postReceipt = async (api, receipt) =>
  (await api.post('/entitlements', { receipt })).data.user;
