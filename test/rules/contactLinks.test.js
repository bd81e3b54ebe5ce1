// Phone links, website labels and shared text.

import { expect } from "chai";

import {
  formatPhone,
  formatWebsite,
  getPhoneUrl,
} from "../../utils/contactLinks.js";
import { getShareText } from "../../utils/shareText.js";

describe("contact links", () => {
  for (const [phone, expectedUrl] of [
    ["(805) 555-0142", "tel:8055550142"],
    ["+1 805-555-0142", "tel:+18055550142"],
    ["805.555.0142 ext. 12", "tel:8055550142,12"],
  ]) {
    it(`dials ${phone} as ${expectedUrl}`, () => {
      expect(getPhoneUrl(phone)).to.equal(expectedUrl);
    });
  }

  for (const [phone, expectedText] of [
    ["+1 -805-555-0142", "(805) 555-0142"],
    ["805.555.0142", "(805) 555-0142"],
    ["+47 22 55 01 42", "+47 22 55 01 42"],
  ]) {
    it(`shows ${phone} as ${expectedText}`, () => {
      expect(formatPhone(phone)).to.equal(expectedText);
    });
  }

  it("labels a website with its host name", () => {
    expect(formatWebsite("https://www.marea.example/menu?day=1")).to.equal(
      "marea.example",
    );
  });
});

describe("getShareText", () => {
  it("leaves out a missing address and web link", () => {
    expect(getShareText({ id: "1", name: "Marea", address: null })).to.equal(
      "Marea",
    );
  });

  it("accepts a web URL with a trailing slash", () => {
    expect(
      getShareText({ id: "1", name: "Marea" }, "https://paseo.example/"),
    ).to.equal("Marea\nhttps://paseo.example/listing/1");
  });
});
