// A real SMTP listener on loopback that records what it receives.

import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Returns `{ url, messages, close }`. A message is `{ from, to, subject, text }`. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { subject, text } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      messages.push({ from: envelope.mailFrom.address, to, subject, text });
      callback();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
