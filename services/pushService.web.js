// PushService in a browser. A closed page cannot show a notification without a push vendor,
// so callers check `isAvailable` and say that notifications need the phone app.

export const pushService = { isAvailable: false };
