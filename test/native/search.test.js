// The search screen on a phone.

import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { createEvent, createListing } from "../support/guideEntries.js";
import { renderApp } from "../support/renderApp.js";

const listing = createListing({ name: "Jazz Cellar" });
const guide = {
  listings: [listing],
  events: [createEvent({ title: "Jazz Night" })],
};

async function searchForJazz(searchResponse) {
  await renderApp({
    path: "search",
    guide,
    api: searchResponse && { "GET /search": () => searchResponse },
  });
  fireEvent.changeText(
    screen.getByPlaceholderText("Search places and events"),
    "jazz",
  );
}

describe("search", () => {
  it("lists matching places and events", async () => {
    await searchForJazz({ data: guide });
    expect(await screen.findByText("Jazz Night")).toBeOnTheScreen();
    expect(screen.getByText("Jazz Cellar")).toBeOnTheScreen();
  });

  it("closes the keyboard when it opens a result", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await searchForJazz({ data: guide });
    fireEvent.press(await screen.findByText("Jazz Cellar"));
    expect(await screen.findByText(listing.description)).toBeOnTheScreen();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("says You're offline when the request gets no response", async () => {
    await searchForJazz();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it("shows the server's message when the search fails", async () => {
    await searchForJazz({
      status: 503,
      data: { message: "Try again shortly." },
    });
    expect(await screen.findByText("Try again shortly.")).toBeOnTheScreen();
  });
});
