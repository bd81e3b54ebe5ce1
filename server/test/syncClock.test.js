// The sync clock on PostgreSQL: time boundaries, lock contention and the cost of a poll.

import { mock } from "node:test";
import { setTimeout as delay } from "node:timers/promises";

import { expect } from "chai";

import { startSyncClient } from "./support/apiClients.js";
import { setUpApi } from "./support/apiHooks.js";
import {
  LOCK_CLOCK_SQL,
  runWithLock,
  waitForBlockedQuery,
} from "./support/databaseLocks.js";

describe("the sync clock", () => {
  const api = setUpApi();

  async function countQueries(sendRequest) {
    const { mock: querySpy } = mock.method(api.pool.Client.prototype, "query");
    await sendRequest();
    querySpy.restore();
    return querySpy.callCount();
  }

  it("serves an unchanged whole list with one query", async () => {
    await api.visitor.get("/listings");
    expect(await countQueries(() => api.visitor.get("/listings"))).to.equal(1);
  });

  it("serves an unchanged poll with one query", async () => {
    const sync = await startSyncClient(api.visitor, "deals");
    expect(await countQueries(sync.pollChanges)).to.equal(1);
  });

  it("serves a delta that another phone has fetched with one query", async () => {
    const firstPhone = await startSyncClient(api.visitor, "listings");
    const secondPhone = await startSyncClient(api.visitor, "listings");
    await api.editor.createEntry("listings");
    await firstPhone.pollChanges();
    expect(await countQueries(secondPhone.pollChanges)).to.equal(1);
  });

  it("serves reads while more saves wait for it than the pool has connections", async () => {
    const saveCount = 3 * api.pool.options.max;
    const saves = await runWithLock(
      api.settings.databaseUrl,
      LOCK_CLOCK_SQL,
      async () => {
        const pendingSaves = Array.from({ length: saveCount }, () =>
          api.editor.createEntry("listings"),
        );
        await waitForBlockedQuery(api.pool);
        await delay(200);
        await api.visitor.get("/listings").expect(200);
        return pendingSaves;
      },
    );
    const stamps = (await Promise.all(saves)).map(({ updatedAt }) => updatedAt);
    expect(new Set(stamps).size).to.equal(saveCount);
  });

  it("hides an event that ends while a writer holds it", async () => {
    const endsAt = new Date(Date.now() + 400).toISOString();
    await api.editor.createEntry("events", { startsAt: endsAt, endsAt });
    const sync = await startSyncClient(api.visitor, "events");

    await runWithLock(api.settings.databaseUrl, LOCK_CLOCK_SQL, async () => {
      await delay(Date.parse(endsAt) + 10 - Date.now());
      await sync.pollChanges();
      expect(sync.entries.size).to.equal(0);
      expect((await api.visitor.get("/events")).body.items).to.deep.equal([]);
    });
  });
});

describe("a deal's dates", () => {
  const api = setUpApi();

  // A read takes the later of database time and the clock as the present.
  function setClock(instant) {
    return api.pool.query("UPDATE sync_clock SET stamp = $1", [instant]);
  }

  // The second date is 23 hours long: daylight saving time begins on it.
  for (const [date, startsAt, endsAt] of [
    ["2127-01-15", "2127-01-15T08:00:00Z", "2127-01-16T08:00:00Z"],
    ["2127-03-09", "2127-03-09T08:00:00Z", "2127-03-10T07:00:00Z"],
  ]) {
    it(`show it from city midnight to city midnight on ${date}`, async () => {
      const listing = await api.editor.createEntry("listings");
      const deal = await api.editor.createEntry("deals", {
        listingId: listing.id,
        validFrom: date,
        validTo: date,
      });
      const sync = await startSyncClient(api.visitor, "deals");

      const visibility = [];
      for (const boundaryMs of [startsAt, endsAt].map(Date.parse)) {
        for (const offsetMs of [-1, 0]) {
          await setClock(new Date(boundaryMs + offsetMs));
          await sync.pollChanges();
          visibility.push(sync.entries.has(deal.id));
        }
      }

      expect(visibility).to.deep.equal([false, true, true, false]);
    });
  }
});
