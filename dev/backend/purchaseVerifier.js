export const fakePurchaseVerifier = {};
