// Creating, editing and deleting entries.

import { randomUUID } from "node:crypto";

import { expect } from "chai";

import { CONTENT_KINDS } from "../../../constants/content.js";
import { BUILDERS } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

for (const storageType of STORAGE_TYPES) {
  describe(`editing (${storageType})`, () => {
    const api = setUpApi(storageType);

    it("gives editors each deal's redemption count", async () => {
      const listing = await api.editor.createEntry("listings");
      const deal = await api.editor.createEntry("deals", {
        listingId: listing.id,
      });
      await api.visitor
        .post("/redemptions")
        .send({
          id: randomUUID(),
          dealId: deal.id,
          deviceId: "phone",
          redeemedAt: deal.updatedAt,
        })
        .expect(201);
      const { body } = await api.editor.get("/editor/deals");
      expect(body.items[0]).to.include({ id: deal.id, redemptionCount: 1 });
    });

    for (const kind of CONTENT_KINDS) {
      describe(kind, () => {
        const titleField = kind === "listings" ? "name" : "title";
        let entry;
        let entryPath;

        beforeEach(async () => {
          const listing = await api.editor.createEntry("listings");
          entry = await api.editor.createEntry(kind, { listingId: listing.id });
          entryPath = `/${kind}/${entry.id}`;
        });

        it("shows visitors the entry that it returned", async () => {
          const { body } = await api.visitor.get(`/${kind}`);
          expect(body.items).to.deep.include(entry);
        });

        it("lists every status for editors, last edited first", async () => {
          const archived = await api.editor.updateEntry(kind, entry, {
            status: "archived",
          });
          const { body } = await api.editor.get(`/editor/${kind}`);
          expect(body.items[0]).to.deep.include(archived);
        });

        it("answers a repeated POST with the first entry", async () => {
          const input = BUILDERS[kind]({
            id: randomUUID(),
            listingId: entry.listingId,
          });
          const { body } = await api.editor
            .post(`/${kind}`)
            .send(input)
            .expect(201);
          await api.editor.post(`/${kind}`).send(input).expect(200, body);
        });

        it("refuses a POST that reuses an id for other content", async () => {
          const { body } = await api.editor
            .post(`/${kind}`)
            .send({ ...entry, [titleField]: "Other" })
            .expect(409);
          expect(body.current).to.deep.equal(entry);
        });

        it("moves updatedAt and keeps createdAt on a PUT", async () => {
          const updated = await api.editor.updateEntry(kind, entry, {
            createdAt: "2020-01-01T00:00:00.000Z",
          });
          expect(Date.parse(updated.updatedAt)).to.be.above(
            Date.parse(entry.updatedAt),
          );
          expect(updated.createdAt).to.equal(entry.createdAt);
        });

        it("accepts one of two simultaneous saves and gives the other the current entry", async () => {
          const responses = await Promise.all(
            ["First", "Second"].map((title) =>
              api.editor.put(entryPath).send({ ...entry, [titleField]: title }),
            ),
          );
          const [accepted, refused] = responses.sort(
            (first, second) => first.status - second.status,
          );
          expect([accepted.status, refused.status]).to.deep.equal([200, 409]);
          expect(refused.body.current).to.deep.equal(accepted.body);
        });

        it("refuses a PUT without updatedAt", async () => {
          const { body } = await api.editor
            .put(entryPath)
            .send({ ...entry, updatedAt: undefined })
            .expect(422);
          expect(body.fields).to.have.keys("updatedAt");
        });

        it("names the invalid field and keeps the stored entry", async () => {
          const { body } = await api.editor
            .put(entryPath)
            .send({ ...entry, [titleField]: "Nul\0" })
            .expect(422);
          expect(body.fields).to.have.keys(titleField);
          const stored = await api.editor.get(`/editor${entryPath}`);
          expect(stored.body).to.deep.include(entry);
        });

        it("stores markup, quotes and emoji as typed", async () => {
          const title = `<b>"Rosie's"</b> \\u0000 $1; -- {a,b} 🌮`;
          await api.editor.updateEntry(kind, entry, { [titleField]: title });
          const { body } = await api.editor.get(`/editor${entryPath}`);
          expect(body[titleField]).to.equal(title);
        });

        it("answers 404 for a deleted entry", async () => {
          await api.editor.deleteEntry(kind, entry);
          await api.editor.get(`/editor${entryPath}`).expect(404);
          await api.editor.put(entryPath).send(entry).expect(404);
          await api.editor.delete(entryPath).expect(404);
        });

        it("answers 404 for a malformed id", async () => {
          await api.editor.put(`/${kind}/not-a-uuid`).send(entry).expect(404);
        });
      });
    }
  });
}
