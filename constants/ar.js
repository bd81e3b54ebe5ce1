// The ranges and default filters of the AR view.

export const AR_MAX_RANGE_METERS = 1000;
export const AR_RANGES_METERS = [200, 500, AR_MAX_RANGE_METERS];

export const DEFAULT_AR_FILTERS = {
  category: null,
  isOpenNow: false,
  rangeMeters: AR_MAX_RANGE_METERS,
};
