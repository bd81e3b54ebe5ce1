export const AR_ROUTES = [];
