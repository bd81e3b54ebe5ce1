// PushService on phones: local notifications through expo-notifications, with no push vendor.

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { parseNotificationId } from "../utils/notifications.js";
import { createDealWatcher } from "./dealWatcher.js";

const ANDROID_CHANNELS = {
  reminders: {
    name: "Event reminders",
    importance: Notifications.AndroidImportance.HIGH,
  },
  deals: {
    name: "New deals",
    importance: Notifications.AndroidImportance.DEFAULT,
  },
};

Notifications.setNotificationHandler({
  // Android shows no banner in the foreground unless the sound plays.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels() {
  if (Platform.OS === "android") {
    for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
      await Notifications.setNotificationChannelAsync(channelId, channel);
    }
  }
}

export const pushService = {
  ...createDealWatcher(),
  isAvailable: true,

  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  /** Resolves to whether notifications are allowed. */
  async requestPermission() {
    // Android 13 and later show no prompt until a channel exists.
    await createAndroidChannels();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },

  /** Replaces any pending notification with the same `id`. A null `date` shows the notification now. */
  async scheduleLocal(id, date, text) {
    const { title, channelId } = parseNotificationId(id);
    await createAndroidChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body: text, sound: true },
      trigger: date
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId,
          }
        : { channelId },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  /** Calls `handler(id)` for each tapped notification, including one that launched the app. Returns a function that unsubscribes. */
  onOpen(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.identifier);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
