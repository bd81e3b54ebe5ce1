// The distances within which the AR view shows listings.

export const AR_MAX_RANGE_METERS = 1000;
export const AR_RANGES_METERS = [100, 300, 500, AR_MAX_RANGE_METERS];
