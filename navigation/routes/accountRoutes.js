export const ACCOUNT_ROUTES = [];
export const ACCOUNT_TAB_ROUTES = [];
