/** A failure that the user can act on. `status` is the session status that explains it. */
export class DongleError extends Error {
  constructor(status) {
    super(`The dongle session failed with status ${status}.`);
    this.status = status;
  }
}
