// Sends email through the SMTP server at `settings.smtpUrl`.

import { createTransport } from "nodemailer";

// The sign-in page waits for the send, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMessage({ to, subject, text }) {
    // An address object is one recipient; a string would be parsed as a list.
    await transport.sendMail({
      from: mailFrom,
      to: { address: to },
      subject,
      text,
    });
  }

  return { sendMessage };
}
