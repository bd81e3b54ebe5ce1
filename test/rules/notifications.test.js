// Which reminders and deal notifications are planned.

import { expect } from "chai";

import { HOUR_MS } from "../../constants/time.js";
import {
  planDealNotifications,
  planReminders,
} from "../../utils/notifications.js";

// Noon in the city.
const NOW_MS = Date.parse("2027-01-13T20:00:00Z");

function createEvent(hoursAhead) {
  return {
    id: `in-${hoursAhead}`,
    title: "Jazz",
    startsAt: new Date(NOW_MS + hoursAhead * HOUR_MS).toISOString(),
  };
}

describe("notifications", () => {
  it("plans a reminder two hours before the start", () => {
    const [{ id, date, text }] = planReminders([createEvent(5)], NOW_MS);

    expect(id).to.equal("event/in-5");
    expect(date.getTime()).to.equal(NOW_MS + 3 * HOUR_MS);
    expect(text).to.match(/^Jazz starts at 5 PM/);
  });

  it("plans no reminder whose time has passed", () => {
    expect(planReminders([-1, 1, 2].map(createEvent), NOW_MS)).to.deep.equal(
      [],
    );
  });

  it("plans only the 60 soonest reminders", () => {
    const events = Array.from({ length: 100 }, (_, index) =>
      createEvent(102 - index),
    );

    const reminders = planReminders(events, NOW_MS);

    expect(reminders).to.have.lengthOf(60);
    expect(reminders.at(-1).id).to.equal("event/in-62");
  });

  it("summarizes more than five new deals in one notification", () => {
    const deals = [1, 2, 3, 4, 5, 6].map((id) => ({ id, title: "Offer" }));

    expect(planDealNotifications(deals.slice(1), [])).to.have.lengthOf(5);
    expect(planDealNotifications(deals, [])).to.deep.equal([
      { id: "deals", text: "6 offers just arrived in Santa Barbara." },
    ]);
  });
});
