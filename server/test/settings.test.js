// Reading the server's settings.

import { readFileSync } from "node:fs";

import { expect } from "chai";
import { parse } from "dotenv";

import { readServerSettings, readStorageSettings } from "../config/settings.js";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/paseo",
  PUBLIC_URL: "https://api.paseo.example/",
  TOKEN_SECRET: "s".repeat(32),
  SMTP_URL: "smtps://user:password@mail.paseo.example",
  MAIL_FROM: "Paseo <guide@paseo.example>",
  EDITOR_EMAILS: " Ana@Paseo.example, ben@paseo.example,",
  FORECAST_URL: "https://forecast.example/v1/forecast",
  OVERPASS_URL: "https://overpass.example/api/interpreter",
};

describe("settings", () => {
  it("names every missing variable at once", () => {
    for (const name of Object.keys(REQUIRED_VARIABLES)) {
      expect(() => readServerSettings({ TOKEN_SECRET: " " })).to.throw(
        `${name} is missing`,
      );
    }
  });

  it("normalizes URLs and lists, and applies defaults", () => {
    const settings = readServerSettings({
      ...REQUIRED_VARIABLES,
      WEB_ORIGINS: "https://Paseo.example/, http://localhost:8081",
    });
    expect(settings).to.deep.include({
      publicUrl: "https://api.paseo.example",
      editorEmails: ["ana@paseo.example", "ben@paseo.example"],
      webOrigins: ["https://paseo.example", "http://localhost:8081"],
      port: 4000,
      trustProxy: 0,
    });
  });

  for (const [name, value] of Object.entries({
    DATABASE_URL: "paseo",
    PUBLIC_URL: "api.paseo.example",
    TOKEN_SECRET: "s".repeat(31),
    SMTP_URL: "https://mail.paseo.example",
    EDITOR_EMAILS: "ana@paseo.example; ben@paseo.example",
    PORT: "65536",
    WEB_ORIGINS: "*",
    TRUST_PROXY: "true",
  })) {
    it(`refuses ${name}=${value}`, () => {
      expect(() =>
        readServerSettings({ ...REQUIRED_VARIABLES, [name]: value }),
      ).to.throw(`${name} must`);
    });
  }

  it("needs only the database for the import commands", () => {
    const { DATABASE_URL } = REQUIRED_VARIABLES;
    expect(
      readStorageSettings({ DATABASE_URL, MEDIA_DIR: "/srv/media" }),
    ).to.deep.equal({
      databaseUrl: DATABASE_URL,
      mediaDirectory: "/srv/media",
    });
  });

  it("has every required variable in .env.example", () => {
    const example = parse(
      readFileSync(new URL("../../.env.example", import.meta.url)),
    );
    expect(example).to.include.keys(Object.keys(REQUIRED_VARIABLES));
  });
});
