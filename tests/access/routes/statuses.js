export const allowOwners = (status) => ({
  owner: status,
  expiredOwner: status,
  otherOwner: status,
  others: 403,
});

/** For a resource of the scenario's fleet, which does not exist for another fleet's owner. */
export const allowOwnFleet = (status) => ({ ...allowOwners(status), otherOwner: 404 });

export const requireSubscription = (statuses) => ({ ...statuses, expiredOwner: 403 });
