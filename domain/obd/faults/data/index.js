export const SUSPECT_PARAMETERS = {};

export const GENERIC_CODES = {};
