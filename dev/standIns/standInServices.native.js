// A development build on a phone has every native module, so it replaces no service.

export const standInServices = {};
