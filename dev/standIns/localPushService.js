// A PushService that uses timers and shows each notification in the app's snackbar.

import { createDealWatcher } from "../../services/dealWatcher.js";
import { showSnackbar, useSnackbarStore } from "../../stores/snackbarStore.js";
import { parseNotificationId } from "../../utils/notifications.js";

// setTimeout fires at once for a longer delay, which is about 25 days.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const timersById = new Map();
const openHandlers = new Set();

/** There is one snackbar, so a notification waits until the current message is dismissed. */
function showWhenSnackbarIsFree(id, text) {
  const unsubscribe = useSnackbarStore.subscribe(showIfFree);

  function showIfFree() {
    if (useSnackbarStore.getState().snackbar === null) {
      unsubscribe();
      showSnackbar(`${parseNotificationId(id).title}: ${text}`, {
        label: "Open",
        onPress: () => openHandlers.forEach((handler) => handler(id)),
      });
    }
  }

  showIfFree();
}

function cancel(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

function scheduleLocal(id, date, text) {
  cancel(id);
  const delayMs = date ? date.getTime() - Date.now() : 0;
  if (delayMs > 0) {
    const timer = setTimeout(
      () => scheduleLocal(id, date, text),
      Math.min(delayMs, MAX_TIMEOUT_MS),
    );
    timersById.set(id, timer);
    return;
  }
  showWhenSnackbarIsFree(id, text);
}

export const localPushService = {
  ...createDealWatcher(),
  isAvailable: true,
  hasPermission: async () => true,
  requestPermission: async () => true,
  scheduleLocal,
  cancel,
  listScheduledIds: async () => [...timersById.keys()],
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
