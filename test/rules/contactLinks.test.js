// Phone links, website labels and shared text.

import { expect } from "chai";

import {
  formatPhone,
  formatWebsite,
  getPhoneUrl,
} from "../../utils/contactLinks.js";
import { formatPostalAddress } from "../../utils/postalAddress.js";
import { getShareText } from "../../utils/shareText.js";

describe("contact links", () => {
  for (const [phone, expectedUrl] of [
    ["(805) 555-0142", "tel:8055550142"],
    ["+1 805-555-0142", "tel:+18055550142"],
    ["805.555.0142 ext. 12", "tel:8055550142,12"],
    ["805-555-0142x12 (front desk)", "tel:8055550142,12"],
    ["805-555-0142, 805-555-0143", "tel:8055550142"],
    ["805 555 0142 805 555 0143 x2", "tel:8055550142"],
    ["(805) 555-0142 (reservations)", "tel:8055550142"],
    ["Tel: 805–555–0142", "tel:8055550142"],
    ["555-0142 ext 3", "tel:5550142,3"],
    ["1-805-GO-KAYAK", "tel:1805GOKAYAK"],
    ["805.555.taco", "tel:805555taco"],
    ["1 805 GO KAYAK", "tel:1805GOKAYAK"],
    ["+47 22 55 01 42 or email", "tel:+4722550142"],
    ["24h: 805-555-0142", "tel:8055550142"],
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

describe("formatPostalAddress", () => {
  for (const address of [
    "806 State St",
    "20 Santa Barbara St",
    "5 Calle Blanca",
  ]) {
    it(`adds the city to "${address}"`, () => {
      expect(formatPostalAddress(address)).to.equal(
        `${address}, Santa Barbara, CA`,
      );
    });
  }

  for (const address of [
    "806 State St, santa barbara",
    "5 Hollister Ave, Goleta",
    "5 Hollister Ave, Goleta, CA",
    "806 State St, 93101",
  ]) {
    it(`keeps "${address}"`, () => {
      expect(formatPostalAddress(address)).to.equal(address);
    });
  }
});
