export const STREET_ROUTES = [];
