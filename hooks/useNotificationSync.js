// The app-wide notification tasks: event reminders, deal notifications, and opening what was tapped.

import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";

import { useServices } from "../context/ServicesContext.js";
import { createReminderScheduler } from "../services/reminderScheduler.js";
import { useBookmarksStore } from "../stores/bookmarksStore.js";
import { useGuideStore } from "../stores/guideStore.js";
import {
  useNotificationPermissionStore,
  watchNotificationPermission,
} from "../stores/notificationPermissionStore.js";
import { useSettingsStore } from "../stores/settingsStore.js";
import { showSnackbar } from "../stores/snackbarStore.js";
import {
  parseNotificationId,
  planDealNotifications,
} from "../utils/notifications.js";

/** Returns null, rather than an empty list, until `kind` has been received. */
function useReceivedItems(kind) {
  return useGuideStore((state) =>
    state[kind].syncedAt === null ? null : state[kind].items,
  );
}

function useEventReminders(push) {
  const scheduler = useMemo(() => createReminderScheduler(push), [push]);
  const isGranted = useNotificationPermissionStore((state) => state.isGranted);
  const notifyEvents = useSettingsStore((state) => state.notifyEvents);
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const events = useReceivedItems("events");

  useEffect(() => {
    if (isGranted === null) {
      return;
    }
    const targetIds =
      isGranted && notifyEvents
        ? bookmarks.map(({ targetId }) => targetId)
        : [];
    scheduler
      .updateReminders(new Set(targetIds), events)
      .catch(() => showSnackbar("Your event reminders couldn't be updated."));
  }, [scheduler, isGranted, notifyEvents, bookmarks, events]);
}

function announceDeals(push, newDeals) {
  if (useSettingsStore.getState().notifyDeals) {
    const notifications = planDealNotifications(
      newDeals,
      useGuideStore.getState().listings.items,
    );
    // A notification that the system rejects needs no message: the deal is in the guide anyway.
    Promise.allSettled(
      notifications.map(({ id, text }) => push.scheduleLocal(id, null, text)),
    );
  }
}

function openNotification(navigation, notificationId) {
  const { route, targetId } = parseNotificationId(notificationId);
  navigation.navigate(route.name, route.params ?? { id: targetId }, {
    pop: true,
  });
}

export function useNotificationSync() {
  const { push } = useServices();
  const navigation = useNavigation();
  const deals = useReceivedItems("deals");

  useEventReminders(push);

  useEffect(() => {
    if (!push.isAvailable) {
      return undefined;
    }
    const subscriptions = [
      watchNotificationPermission(push),
      push.onDeals((newDeals) => announceDeals(push, newDeals)),
      push.onOpen((notificationId) =>
        openNotification(navigation, notificationId),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push, navigation]);

  // Deals are reported while notifications are off too, so turning them on announces no old ones.
  useEffect(() => {
    if (push.isAvailable && deals) {
      push.reportDeals(deals);
    }
  }, [push, deals]);
}
