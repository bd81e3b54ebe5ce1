// The development mail page.

import { expect } from "chai";
import express from "express";
import request from "supertest";

import { createMailPageRouter, MAIL_PAGE_PATH } from "../launcher/mailPage.js";
import { closePort, LOOPBACK_ADDRESS, openPort } from "../launcher/network.js";
import { createLocalMailer } from "../standIns/localMailer.js";

describe("mail page", () => {
  let mailer;
  let server;

  beforeEach(async () => {
    mailer = createLocalMailer();
    const settings = { editorEmails: ["editor@paseo.example"] };
    server = await openPort(LOOPBACK_ADDRESS, 0);
    server.on(
      "request",
      express().use(createMailPageRouter({ mailer, settings })),
    );
  });

  afterEach(() => closePort(server));

  it("lists the newest message first", async () => {
    await mailer.sendMessage({
      to: "a@example.com",
      subject: "Code",
      text: "111111",
    });
    await mailer.sendMessage({
      to: "a@example.com",
      subject: "Code",
      text: "222222",
    });

    const { text } = await request(server).get(MAIL_PAGE_PATH);

    expect(text).to.match(/222222.*111111/s);
  });

  it("escapes markup in messages", async () => {
    await mailer.sendMessage({ to: "<b>", subject: "<b>", text: "<b>" });

    const { text } = await request(server).get(MAIL_PAGE_PATH);

    expect(text).to.include("&lt;b&gt;").and.not.include("<b>");
  });

  it("rejects a request for another host name", async () => {
    const response = await request(server)
      .get(MAIL_PAGE_PATH)
      .set("Host", "other.example");

    expect(response.status).to.equal(403);
  });
});
