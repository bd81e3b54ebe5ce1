// Keeps a PushService's pending reminders equal to those that the saved events call for.

import { parseNotificationId, planReminders } from "../utils/notifications.js";

export function createReminderScheduler(push) {
  // What this run last scheduled under each id. It starts empty, so a launch reschedules everything once.
  const signaturesById = new Map();
  let lastUpdate = Promise.resolve();

  async function cancelReminders(shouldKeep) {
    for (const id of await push.listScheduledIds()) {
      if (!shouldKeep(id)) {
        signaturesById.delete(id);
        await push.cancel(id);
      }
    }
  }

  async function scheduleReminder({ id, date, text }) {
    const signature = `${date.toISOString()} ${text}`;
    if (signaturesById.get(id) !== signature) {
      await push.scheduleLocal(id, date, text);
      signaturesById.set(id, signature);
    }
  }

  async function applyUpdate(eventIds, events) {
    if (!events) {
      await cancelReminders((id) =>
        eventIds.has(parseNotificationId(id).targetId),
      );
      return;
    }
    const reminders = planReminders(
      events.filter(({ id }) => eventIds.has(id)),
      Date.now(),
    );
    await cancelReminders((id) =>
      reminders.some((reminder) => reminder.id === id),
    );
    await Promise.all(reminders.map(scheduleReminder));
  }

  /**
   * `eventIds` is the Set of events to remind of. `events` is null while the guide is not on the
   * device, which keeps the pending reminders of `eventIds`. Updates run one at a time.
   */
  function updateReminders(eventIds, events) {
    const runUpdate = () => applyUpdate(eventIds, events);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  return { updateReminders };
}
