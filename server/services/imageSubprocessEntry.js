// The image subprocess: runs each call that its parent sends, and exits when the parent disconnects.

process.on("message", async ({ moduleUrl, exportName, args }) => {
  try {
    const module = await import(moduleUrl);
    process.send({ result: await module[exportName](...args) });
  } catch ({ message, status, details }) {
    process.send({ error: { message, status, details } });
  }
});

process.on("disconnect", () => process.exit());

// Ctrl-C and service managers signal the whole process group, while the parent still drains its uploads.
process.on("SIGINT", () => {});
process.on("SIGTERM", () => {});
