// A mailer that records messages instead of sending them.

/** `onMessage` receives each `{ to, subject, text, sentAt }`. `messages` is oldest first. */
export function createLocalMailer({ onMessage } = {}) {
  const messages = [];

  async function sendMessage({ to, subject, text }) {
    const message = { to, subject, text, sentAt: new Date().toISOString() };
    messages.push(message);
    onMessage?.(message);
  }

  return { messages, sendMessage };
}
