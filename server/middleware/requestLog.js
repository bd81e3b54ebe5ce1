// Logs one line per request. It names the route's pattern, because a URL can hold a position or a sign-in code.

export function logRequests(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on("close", () => {
      logger.info(
        {
          method: request.method,
          route: `${request.baseUrl ?? ""}${request.route?.path ?? ""}` || null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        response.writableFinished ? "Request completed" : "Request aborted",
      );
    });
    next();
  };
}
